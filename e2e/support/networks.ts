import { randomUUID } from 'node:crypto'

import { strToU8, zipSync } from 'fflate'

import type { WarmlistApi } from '@/types/generated'
import type { AnyFields } from '@/types/records'

import type { PickedFile } from './appPage'
import { waitUntil } from './waitUntil'

const DAY_MS = 86_400_000

/** Weekly contacts, most overdue first: the order of their shortlist. */
export const CONTACT_NAMES = [
  'Maya Chen',
  'Daniel Okafor',
  'Zoë Müller',
  'Anita Rao',
  'Luis Ortega',
] as const

/** Writes a record on the server, as another device would. */
export async function pushRecord(
  api: WarmlistApi,
  collection: string,
  fields: AnyFields,
): Promise<void> {
  const record = { id: randomUUID(), updatedAt: new Date().toISOString(), ...fields }
  const { data } = await api.pushEdits({
    body: { edits: [{ editId: randomUUID(), collection, record }] },
  })
  const [result] = data.results
  if (result?.status !== 'applied') throw new Error(`edit failed: ${JSON.stringify(result)}`)
}

/** Creates the contacts of CONTACT_NAMES, and returns the id of the first. */
export async function addOverdueContacts(api: WarmlistApi): Promise<string> {
  const firstId = randomUUID()
  for (const [index, name] of CONTACT_NAMES.entries()) {
    await pushRecord(api, 'contacts', {
      id: index === 0 ? firstId : randomUUID(),
      name,
      company: 'Northwind',
      tier: 'top',
      createdAt: new Date(Date.now() - (20 - index) * DAY_MS).toISOString(),
    })
  }
  return firstId
}

/** Returns the id of the finished import. */
export async function importRows(
  api: WarmlistApi,
  kind: 'network' | 'crm_csv',
  rows: string[][],
): Promise<string> {
  const { id } = (await api.startImport({ path: { kind }, body: { rows } })).data
  await waitUntil('the import is done', async () => {
    const { data } = await api.getImport({ path: { import_id: id } })
    return data.status === 'done'
  })
  return id
}

/** Builds a file in the format of LinkedIn's connections export. */
export function buildConnectionsFile(rowCount: number): PickedFile {
  const rows = Array.from(
    { length: rowCount },
    (_, index) =>
      `Person,Number${index},https://www.linkedin.com/in/person-${index},,Company ${index},Manager,12 Mar 2021`,
  )
  const lines = [
    'Notes:',
    '"When exporting your connection data, some email addresses may be missing."',
    '',
    'First Name,Last Name,URL,Email Address,Company,Position,Connected On',
    ...rows,
  ]
  return { name: 'Connections.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) }
}

export const MESSAGE_TEXT = 'Our confidential lunch'

/** Builds LinkedIn's ZIP, with four messages every 35 days, `exchangeCounts[n]` times for person n. */
export function buildNetworkArchive(rowCount: number, exchangeCounts: number[]): PickedFile {
  const userUrl = 'https://www.linkedin.com/in/jo-park'
  const lines = exchangeCounts.flatMap((exchangeCount, personIndex) =>
    Array.from({ length: exchangeCount }, (_, index) => {
      const url = `https://www.linkedin.com/in/person-${personIndex}`
      const date = new Date(Date.now() - (10 + index * 35) * DAY_MS).toISOString().slice(0, 10)
      return ['12:00:00', '12:05:00'].flatMap((time) => [
        `${personIndex},${url},${userUrl},${date} ${time} UTC,${MESSAGE_TEXT}`,
        `${personIndex},${userUrl},${url},${date} ${time} UTC,${MESSAGE_TEXT}`,
      ])
    }).flat(),
  )
  const header = 'CONVERSATION ID,SENDER PROFILE URL,RECIPIENT PROFILE URLS,DATE,CONTENT'
  const archive = zipSync({
    'Connections.csv': buildConnectionsFile(rowCount).buffer,
    'messages.csv': strToU8([header, ...lines].join('\n')),
  })
  return {
    name: 'LinkedInDataExport.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(archive),
  }
}
