import type { Account } from '@/services/session/openAccount'
import {
  type Change,
  createRecord,
  deleteRecord,
  updateRecord,
  updateRecordLocally,
} from '@/services/sync/changes'
import type { WritableCollectionName } from '@/types/records'

import type { Random } from './random'
import { pickRecord } from './randomActions'

const DAY_MS = 86_400_000
/** Few names, so that the two devices often create or rename to the same one. */
const TAG_NAMES = ['Client', 'client', 'Investor', 'Friend']
const DELETABLE_COLLECTIONS = [
  'contacts',
  'touches',
  'followUps',
  'tags',
  'contactTags',
  'savedFilters',
] as const

/** Returns the changes of one user action on the records that the device shows. */
export async function buildRandomChanges(account: Account, random: Random): Promise<Change[]> {
  async function changeRandomRecord(
    name: WritableCollectionName,
    buildChanges: (id: string) => Change[],
  ): Promise<Change[]> {
    const record = await pickRecord(account, name, random)
    return record ? buildChanges(record.id) : []
  }

  const newId = account.createId()
  const text = `Text ${random.nextInteger(1_000_000)}`
  const tagName = random.pickItem(TAG_NAMES)
  const tagId = (await pickRecord(account, 'tags', random))?.id
  const at = new Date(account.clock.now().getTime() - random.nextInteger(3) * DAY_MS).toISOString()
  const tier = random.pickItem(['top', 'warm', 'other'] as const)
  const deletedCollection = random.pickItem(DELETABLE_COLLECTIONS) ?? 'contacts'

  const actions: (() => Change[] | Promise<Change[]>)[] = [
    () => [createRecord('contacts', newId, { name: text, tier }, { nextDueAt: '2000-01-01' })],
    () => changeRandomRecord('contacts', (id) => [updateRecord('contacts', id, { name: text })]),
    () =>
      changeRandomRecord('contacts', (id) => [updateRecord('contacts', id, { name: text, tier })]),
    () =>
      changeRandomRecord('contacts', (id) => [updateRecord('contacts', id, { email: 'invalid' })]),
    () =>
      changeRandomRecord('contacts', (contactId) => [
        createRecord('touches', newId, { contactId, at, channel: 'call', note: text }),
        // A wrong prediction, which the server's value must replace.
        updateRecordLocally('contacts', contactId, { nextDueAt: '2000-01-01' }),
      ]),
    () => changeRandomRecord('touches', (id) => [updateRecord('touches', id, { note: text, at })]),
    () =>
      changeRandomRecord('contacts', (contactId) => [
        createRecord('followUps', newId, { contactId, text }),
      ]),
    () => changeRandomRecord('followUps', (id) => [updateRecord('followUps', id, { text })]),
    () => [createRecord('tags', newId, { name: tagName, color: '#3F668C' })],
    () => changeRandomRecord('tags', (id) => [updateRecord('tags', id, { name: tagName })]),
    () =>
      changeRandomRecord('contacts', (contactId) =>
        tagId ? [createRecord('contactTags', newId, { contactId, tagId })] : [],
      ),
    () =>
      changeRandomRecord('shortlistItems', (id) => [
        updateRecord('shortlistItems', id, { state: 'snoozed', snoozedUntil: '2099-01-01' }),
      ]),
    () => [createRecord('savedFilters', newId, { name: text, tagIds: tagId ? [tagId] : [] })],
    () =>
      changeRandomRecord('savedFilters', (id) => [
        updateRecord('savedFilters', id, { name: text, tagIds: tagId ? [tagId] : [] }),
      ]),
    () => [updateRecord('users', account.userId, { displayName: text })],
    () => changeRandomRecord(deletedCollection, (id) => [deleteRecord(deletedCollection, id)]),
    () => changeRandomRecord(deletedCollection, (id) => [deleteRecord(deletedCollection, id)]),
  ]
  return random.pickItem(actions)?.() ?? []
}
