import type { Queries, TableName } from '@/services/database/createDatabase'
import type { NewEdit } from '@/services/database/syncTables'
import { splitIntoChunks } from '@/utils/splitIntoChunks'

import type { Change } from './changes'
import { startBatch, type SyncContext } from './context'
import { RECORD_CHUNK_SIZE } from './overlay'
import { queueChanges } from './queueChanges'

export type WriteResult = {
  /** Queues the inverse changes. Records removed by a cascade are not restored. */
  undo: () => Promise<void>
}

export type RecordWriter = {
  /** Applies and queues all of `changes` or none. Resolves without waiting for the network. */
  write: (changes: readonly Change[]) => Promise<WriteResult>
  /** Calls `listener` after each write, before it resolves. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void
}

function invertEdit(edit: NewEdit): Change[] {
  const { action, collection, recordId, fields, snapshot } = edit
  if (!snapshot) return []
  const target = { collection, recordId, isLocal: edit.status === 'local' }
  if (action === 'update') {
    const changedKeys = Object.keys(fields).filter((key) => key !== 'updatedAt')
    const previousFields = Object.fromEntries(changedKeys.map((key) => [key, snapshot[key]]))
    return [{ ...target, action: 'update', fields: previousFields }]
  }
  if (action === 'delete') {
    const initialFields = { ...snapshot, updatedAt: fields.deletedAt }
    return [{ ...target, action: 'undelete', fields: {}, initialFields }]
  }
  return [{ ...target, action: 'delete', fields: {} }]
}

/** What `beforeCommit` writes is committed or rolled back with the changes. */
export function createRecordWriter(
  context: SyncContext,
  requestSync: () => void,
  beforeCommit: (transaction: Queries) => Promise<void>,
): RecordWriter {
  const { database } = context
  const listeners = new Set<() => void>()

  async function write(changes: readonly Change[]): Promise<WriteResult> {
    const changedNames = new Set<TableName>(['edits'])
    const inverseChanges: Change[] = []
    await database.runTransaction(async (transaction) => {
      const batch = startBatch(context)
      for (const chunk of splitIntoChunks(changes, RECORD_CHUNK_SIZE)) {
        const newEdits = await queueChanges(transaction, chunk, batch)
        newEdits.forEach((edit) => changedNames.add(edit.collection))
        inverseChanges.push(...newEdits.slice(0, chunk.length).flatMap(invertEdit))
      }
      await beforeCommit(transaction)
    })
    database.notifyChanged(changedNames)
    requestSync()
    listeners.forEach((listener) => listener())
    return {
      async undo() {
        await write([...inverseChanges].reverse())
      },
    }
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  return { write, subscribe }
}
