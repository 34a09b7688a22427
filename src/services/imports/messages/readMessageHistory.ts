import { millisecondsInDay } from 'date-fns/constants'

import { findEntry, isZipArchive, streamEntry } from '@/services/imports/archives'
import { MAX_MESSAGE_COUNT, MESSAGE_HISTORY_DAY_COUNT } from '@/services/imports/importLimits'
import type { NetworkMessage } from '@/types/generated'

import {
  addMessage,
  type Conversation,
  createRowReader,
  listConnectionMessages,
} from './conversations'
import { streamCsvRows } from './streamCsvRows'

// learning_coach_messages.csv and guide_messages.csv have the same header.
const MESSAGES_ENTRY_PATTERN = /(^|\/)messages\.csv$/i
const MAX_ENTRY_BYTE_COUNT = 250 * 1024 * 1024
// Each yield costs a timer and a render, which take longer than reading a chunk does.
const YIELD_INTERVAL_MS = 40

export type MessageHistory =
  | { status: 'missing' | 'tooLarge' | 'unreadable' }
  | { status: 'found'; messages: NetworkMessage[]; connectionCount: number }

async function readConversations(
  chunks: Iterable<Uint8Array>,
  onRead: (byteCount: number) => void,
): Promise<Conversation[]> {
  const conversations = new Map<string, Conversation>()
  let readRow: ReturnType<typeof createRowReader> | undefined
  let lastYieldTimeMs = performance.now()
  for (const { rows, byteCount } of streamCsvRows(chunks)) {
    if (byteCount > MAX_ENTRY_BYTE_COUNT) throw new Error('the entry exceeds its declared size')
    for (const row of rows) {
      const message = readRow?.(row)
      if (message) addMessage(conversations, message)
      readRow ??= createRowReader(row)
    }
    onRead(byteCount)
    if (performance.now() - lastYieldTimeMs < YIELD_INTERVAL_MS) continue
    // A timer, unlike a resolved promise, lets the interface draw and take touches.
    await new Promise((resolve) => setTimeout(resolve))
    lastYieldTimeMs = performance.now()
  }
  return [...conversations.values()]
}

/** Reads messages.csv from LinkedIn's archive. A fault in it must not cost the connections. */
export async function readMessageHistory(
  bytes: Uint8Array,
  connectionRows: string[][],
  onProgress?: (fraction: number) => void,
): Promise<MessageHistory> {
  const entry = isZipArchive(bytes) ? findEntry(bytes, MESSAGES_ENTRY_PATTERN) : undefined
  if (!entry) return { status: 'missing' }
  if (entry.originalSize > MAX_ENTRY_BYTE_COUNT) return { status: 'tooLarge' }
  const conversations = await readConversations(streamEntry(bytes, entry.name), (byteCount) =>
    onProgress?.(byteCount / Math.max(1, entry.originalSize)),
  ).catch(() => null)
  if (!conversations) return { status: 'unreadable' }

  const startTimeMs = Date.now() - MESSAGE_HISTORY_DAY_COUNT * millisecondsInDay
  const allMessages = listConnectionMessages(conversations, connectionRows, startTimeMs)
  const messages = allMessages.slice(0, MAX_MESSAGE_COUNT)
  const connectionCount = new Set(messages.map(({ profileUrl }) => profileUrl)).size
  return { status: 'found', messages, connectionCount }
}
