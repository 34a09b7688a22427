import { strToU8, zipSync } from 'fflate'
import Papa from 'papaparse'

import { readMessageHistory } from './readMessageHistory'

const buildUrl = (name: string) => `https://www.linkedin.com/in/${name.toLowerCase()}`

const CONNECTION_ROWS = [
  ['First Name', 'URL'],
  ['Maya', buildUrl('Maya')],
  ['Omar', buildUrl('Omar')],
]

/** Sam is the user. */
function buildRow(from: string, to: string[], cells: Record<string, string> = {}) {
  return {
    'CONVERSATION ID': [from, ...to].sort().join('-'),
    FROM: from,
    'SENDER PROFILE URL': buildUrl(from),
    TO: to.join(','),
    'RECIPIENT PROFILE URLS': to.map(buildUrl).join(','),
    DATE: '2026-10-02 13:40:00 UTC',
    CONTENT: 'Lunch, "maybe"?\r\nÀ jeudi',
    FOLDER: 'INBOX',
    'IS MESSAGE DRAFT': 'No',
    ...cells,
  }
}

type Row = Partial<ReturnType<typeof buildRow>>

const buildArchive = (text: string, name = 'messages.csv') => zipSync({ [name]: strToU8(text) })

async function readMessages(rows: Row[]) {
  const history = await readMessageHistory(buildArchive(Papa.unparse(rows)), CONNECTION_ROWS)
  if (history.status !== 'found') throw new Error(`status must be found, got ${history.status}`)
  return history.messages
}

it('keeps only who, when and which direction', async () => {
  const rows = [
    buildRow('Maya', ['Sam']),
    buildRow('Sam', ['Maya'], { DATE: '2026-10-03 08:00:00 UTC' }),
  ]

  expect(await readMessages(rows)).toEqual([
    { profileUrl: buildUrl('Maya'), at: '2026-10-03T08:00:00.000Z', isOutgoing: true },
    { profileUrl: buildUrl('Maya'), at: '2026-10-02T13:40:00.000Z', isOutgoing: false },
  ])
})

it.each([
  ['a draft', buildRow('Sam', ['Maya'], { 'IS MESSAGE DRAFT': 'Yes' })],
  ['spam', buildRow('Maya', ['Sam'], { FOLDER: 'SPAM' })],
  ['a group thread', buildRow('Sam', ['Maya', 'Omar'])],
  ['a group thread with a stranger', buildRow('Maya', ['Sam', 'Zed'])],
  ['a message from a stranger', buildRow('Zed', ['Sam'])],
  ['a message over two years old', buildRow('Sam', ['Maya'], { DATE: '2024-06-01 10:00:00 UTC' })],
  [
    'a message with an invalid date',
    buildRow('Sam', ['Maya'], { DATE: '2026-13-45 10:00:00 UTC' }),
  ],
])('drops %s', async (_, row) => {
  const messages = await readMessages([row, buildRow('Sam', ['Omar'])])

  expect(messages).toMatchObject([{ profileUrl: buildUrl('Omar'), isOutgoing: true }])
})

it('sends the URL as Connections.csv spells it', async () => {
  const row = buildRow('Maya', ['Sam'], { 'SENDER PROFILE URL': 'http://linkedin.com/in/MAYA/' })

  expect(await readMessages([row])).toMatchObject([{ profileUrl: buildUrl('Maya') }])
})

describe('without recipient URLs', () => {
  const removeRecipientUrls = ({ 'RECIPIENT PROFILE URLS': _, ...row }: Row) => row

  it('takes the recipient from the other sender of the conversation', async () => {
    const rows = [buildRow('Sam', ['Maya']), buildRow('Maya', ['Sam'])]

    expect(await readMessages(rows.map(removeRecipientUrls))).toMatchObject([
      { profileUrl: buildUrl('Maya'), isOutgoing: true },
      { profileUrl: buildUrl('Maya'), isOutgoing: false },
    ])
  })

  it('finds the user when adverts outnumber their conversations', async () => {
    const adverts = ['advert-1', 'advert-2'].map((id) =>
      buildRow('LinkedIn Member', ['Sam'], { 'CONVERSATION ID': id, 'SENDER PROFILE URL': '' }),
    )
    const rows = [...adverts, buildRow('Sam', ['Maya']), buildRow('Maya', ['Sam'])]

    expect(await readMessages(rows.map(removeRecipientUrls))).toHaveLength(2)
  })

  it('drops a group thread in which only two people wrote', async () => {
    const rows = [buildRow('Sam', ['Maya', 'Omar']), buildRow('Maya', ['Sam', 'Omar'])]

    expect(await readMessages(rows.map(removeRecipientUrls))).toEqual([])
  })
})

it('reads every row of a file in many chunks, and reports progress', async () => {
  const rows = Array.from({ length: 3000 }, () => buildRow('Sam', ['Maya']))
  const archive = zipSync(
    { 'export/messages.csv': strToU8(`\uFEFF${Papa.unparse(rows)}`) },
    { level: 0 },
  )
  const onProgress = jest.fn()

  const history = await readMessageHistory(archive, CONNECTION_ROWS, onProgress)

  expect(history).toMatchObject({ messages: { length: 3000 }, connectionCount: 1 })
  expect(onProgress.mock.calls.length).toBeGreaterThan(20)
  expect(onProgress).toHaveBeenLastCalledWith(1)
})

it.each([
  ['missing', strToU8('First Name,URL')],
  [
    'missing',
    buildArchive(Papa.unparse([buildRow('Sam', ['Maya'])]), 'learning_coach_messages.csv'),
  ],
  ['unreadable', buildArchive('Product,Price\nTea,3')],
])('gives the status %s for file %#', async (status, bytes) => {
  expect(await readMessageHistory(bytes, CONNECTION_ROWS)).toEqual({ status })
})
