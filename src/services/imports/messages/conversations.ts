/** Reduces the rows of LinkedIn's messages.csv to who wrote when. No message text is kept. */
import type { NetworkMessage } from '@/types/generated'

const PROFILE_URL_PATTERN = /linkedin\.com\/in\/([^/?#,\s]+)/gi
const DATE_PATTERN = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d) UTC$/
const REQUIRED_HEADERS = ['CONVERSATION ID', 'SENDER PROFILE URL', 'DATE']

type MessageRow = {
  conversationId: string
  senderId: string
  recipientIds: string[]
  senderName: string
  recipientName: string
  timeMs: number
}

export type Conversation = {
  /** Profile ids, and the names of senders who have deleted their profile. */
  participantIds: Set<string>
  /** The sender and recipient names of the rows without recipient URLs, which older files have. */
  names: Set<string>
  messages: Pick<MessageRow, 'senderId' | 'timeMs'>[]
}

/** Returns the last segment of each profile URL in `text`. */
function listProfileIds(text: string): string[] {
  return Array.from(text.matchAll(PROFILE_URL_PATTERN), ([, id = '']) => id.toLowerCase())
}

/** Returns a function that reads a row, or gives null for a draft, spam or a damaged row. */
export function createRowReader(headerRow: string[]): (row: string[]) => MessageRow | null {
  const headers = headerRow.map((header) => header.trim().toUpperCase())
  if (!REQUIRED_HEADERS.every((header) => headers.includes(header))) {
    throw new Error(`headerRow must have ${REQUIRED_HEADERS.join(', ')}`)
  }
  return (row) => {
    const getCell = (header: string) => row[headers.indexOf(header)]?.trim() ?? ''
    const [, date, time] = DATE_PATTERN.exec(getCell('DATE')) ?? []
    const isDraft = /^(yes|true)$/i.test(getCell('IS MESSAGE DRAFT'))
    if (!date || isDraft || /^(drafts?|spam)$/i.test(getCell('FOLDER'))) return null
    return {
      conversationId: getCell('CONVERSATION ID'),
      senderId: listProfileIds(getCell('SENDER PROFILE URL'))[0] ?? `name:${getCell('FROM')}`,
      recipientIds: listProfileIds(getCell('RECIPIENT PROFILE URLS')),
      senderName: getCell('FROM'),
      recipientName: getCell('TO'),
      timeMs: Date.parse(`${date}T${time}Z`),
    }
  }
}

export function addMessage(conversations: Map<string, Conversation>, row: MessageRow): void {
  const { conversationId, senderId, recipientIds, timeMs } = row
  const conversation: Conversation = conversations.get(conversationId) ?? {
    participantIds: new Set(),
    names: new Set(),
    messages: [],
  }
  conversations.set(conversationId, conversation)
  for (const id of [senderId, ...recipientIds]) conversation.participantIds.add(id)
  if (recipientIds.length === 0) conversation.names.add(row.senderName).add(row.recipientName)
  conversation.messages.push({ senderId, timeMs })
}

/** Maps each profile id in Connections.csv to its URL as that file spells it. */
function mapConnectionUrls(connectionRows: string[][]): Map<string, string> {
  const urls = new Map<string, string>()
  for (const cell of connectionRows.flat()) {
    const [id] = /\s/.test(cell.trim()) ? [] : listProfileIds(cell)
    if (id) urls.set(id, cell.trim())
  }
  return urls
}

/**
 * The user is not one of their own connections. Conversations with strangers are ignored, because
 * without recipient URLs "LinkedIn Member" can be in more of them than the user is.
 */
function findUserId(conversations: Conversation[], connectionUrls: Map<string, string>) {
  const counts = new Map<string, number>()
  const participantIds = conversations
    .map((conversation) => [...conversation.participantIds])
    .filter((ids) => ids.some((id) => connectionUrls.has(id)))
    .flat()
  for (const id of participantIds) {
    if (!connectionUrls.has(id)) counts.set(id, (counts.get(id) ?? 0) + 1)
  }
  const [mostFrequent] = [...counts].sort(([, first], [, second]) => second - first)
  return mostFrequent?.[0]
}

/** Returns the messages since `startTimeMs` between the user and one connection, newest first. */
export function listConnectionMessages(
  conversations: Conversation[],
  connectionRows: string[][],
  startTimeMs: number,
): NetworkMessage[] {
  const connectionUrls = mapConnectionUrls(connectionRows)
  const userId = findUserId(conversations, connectionUrls)
  return conversations
    .flatMap(({ participantIds, names, messages }) => {
      const [otherId = '', ...furtherIds] = [...participantIds].filter((id) => id !== userId)
      const profileUrl = connectionUrls.get(otherId)
      const isGroup = furtherIds.length > 0 || names.size > 2
      if (!profileUrl || isGroup) return []
      return messages
        .filter(({ timeMs }) => timeMs >= startTimeMs)
        .map(({ senderId, timeMs }) => ({ profileUrl, timeMs, isOutgoing: senderId === userId }))
    })
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({ profileUrl, timeMs, isOutgoing }) => ({
      profileUrl,
      at: new Date(timeMs).toISOString(),
      isOutgoing,
    }))
}
