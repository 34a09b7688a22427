/** User actions that go through the functions that the forms and the briefcase call. */
import {
  addBriefcaseFiles,
  deleteBriefcaseFile,
  renameBriefcaseFile,
} from '@/services/briefcase/briefcaseFiles'
import { setFollowUpDone, updateFollowUp } from '@/services/contacts/followUps'
import { updateTag } from '@/services/contacts/tags'
import { updateTouch } from '@/services/contacts/touches'
import type { Account } from '@/services/session/openAccount'
import { getCollection } from '@/services/sync/collections'
import { createWin, deleteWin, setReferrer, toMoneyFields, updateWin } from '@/services/wins/wins'
import type { CollectionName, RecordOf } from '@/types/records'

import type { Random } from './random'
import type { SimulatedDevice } from './simulatedDevice'

export const UPLOADED_FILE_NAME = 'Scan.pdf'

export async function pickRecord<Name extends CollectionName>(
  account: Account,
  name: Name,
  random: Random,
): Promise<RecordOf<Name> | undefined> {
  const { table } = getCollection(name)
  const rows = await account.database.select().from(table).orderBy(table.id)
  return random.pickItem(rows) as RecordOf<Name> | undefined
}

/** Saves a form in which one field differs from the record. */
export async function editRandomField({ account }: SimulatedDevice, random: Random): Promise<void> {
  const touch = await pickRecord(account, 'touches', random)
  const followUp = await pickRecord(account, 'followUps', random)
  const tag = await pickRecord(account, 'tags', random)
  const text = `Text ${random.nextInteger(1_000_000)}`
  const channel = random.pickItem(['email', 'sms', 'meeting'] as const)
  const dueDate = `2099-01-1${random.nextInteger(10)}`
  const color = random.pickItem(['#3F668C', '#8C3F66', '#668C3F'])

  const actions = [
    () => touch && updateTouch(account, touch, { channel: touch.channel, note: text }),
    () => touch && updateTouch(account, touch, { channel, note: touch.note }),
    () => followUp && updateFollowUp(account, followUp, { text, dueDate: followUp.dueDate }),
    () => followUp && updateFollowUp(account, followUp, { text: followUp.text, dueDate }),
    () => followUp && setFollowUpDone(account, followUp.id, !followUp.done),
    () => tag && updateTag(account, tag, { name: text, color: tag.color }),
    () => tag && updateTag(account, tag, { name: tag.name, color }),
  ]
  await random.pickItem(actions)?.()
}

/** Logs, edits or deletes a win, or changes a referrer. */
export async function changeRandomWin({ account }: SimulatedDevice, random: Random): Promise<void> {
  const contact = await pickRecord(account, 'contacts', random)
  const referrer = await pickRecord(account, 'contacts', random)
  const win = await pickRecord(account, 'wins', random)
  const text = `Text ${random.nextInteger(1_000_000)}`
  const amount = random.pickItem(['60k', '1.200,50 €', '']) ?? ''
  const details = { text, wonOn: '2026-01-01', ...toMoneyFields(amount, 'USD') }
  const values = { ...details, amount, currency: 'USD', referredByContactId: null }

  const actions = [
    () => contact && createWin(account, contact.id, details),
    () => contact && createWin(account, contact.id, details, referrer?.id),
    () => contact && setReferrer(account, contact.id, referrer?.id ?? null),
    () => win && updateWin(account, win, values, { text }),
    () => win && updateWin(account, win, values, { amount }),
    () => win && deleteWin(account, win.id),
  ]
  await random.pickItem(actions)?.()
}

/** Returns the id of the queued file. */
export async function addFile({ account, addedFileIds }: SimulatedDevice): Promise<string> {
  const id = account.createId()
  const file = {
    name: UPLOADED_FILE_NAME,
    mimeType: 'application/pdf',
    sizeBytes: 7,
    uri: 'file:///scan',
  }
  await addBriefcaseFiles({ ...account, createId: () => id }, [file])
  addedFileIds.add(id)
  return id
}

/** Adds, renames or deletes a file, whose upload may be queued, running or finished. */
export async function changeRandomFile(device: SimulatedDevice, random: Random): Promise<void> {
  const file = await pickRecord(device.account, 'briefcaseFiles', random)
  const roll = random.nextInteger(100)
  if (!file || roll < 25) {
    await addFile(device)
  } else if (roll < 75) {
    await renameBriefcaseFile(device.account, file.id, `File ${random.nextInteger(1_000_000)}.pdf`)
  } else {
    await deleteBriefcaseFile(device.account, file.id)
    device.deletedFileIds.add(file.id)
  }
}
