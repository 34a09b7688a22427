import Info from 'lucide-react-native/icons/info'
import Lock from 'lucide-react-native/icons/lock'

import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { Notice } from '@/components/shared/feedback/Notice'
import { SwitchRow } from '@/components/shared/fields/SwitchRow'
import type { MessageHistory } from '@/services/imports/messages/readMessageHistory'
import { formatCount } from '@/utils/text'

type MessageHistorySectionProps = {
  history: MessageHistory
  isIncluded: boolean
  onChange: (isIncluded: boolean) => void
}

const NO_MESSAGES_TEXTS: Record<MessageHistory['status'], string> = {
  missing:
    "This file has no messages. Import the ZIP of LinkedIn's larger archive, now or later, and we'll find the people you talk to most.",
  tooLarge: 'Your messages are over the 250 MB limit, so only your connections are imported.',
  unreadable:
    "We couldn't read the messages in this ZIP, so only your connections are imported. A fresh download may help.",
  found: 'We found no messages with these connections in the last two years.',
}

export function MessageHistorySection(props: MessageHistorySectionProps) {
  const { history, isIncluded, onChange } = props
  if (history.status !== 'found' || history.messages.length === 0) {
    return <Notice icon={Info} color="tierOther" text={NO_MESSAGES_TEXTS[history.status]} />
  }
  const messagesText = formatCount(history.messages.length, 'message')
  const peopleText = formatCount(history.connectionCount, 'person', 'people')
  return (
    <Section label="Your messages">
      <RowGroup>
        <SwitchRow
          title="Use them to find who matters"
          subtitle={`${messagesText} with ${peopleText} in the last two years`}
          value={isIncluded}
          onChange={onChange}
        />
      </RowGroup>
      <Notice
        icon={Lock}
        color="success"
        text="The text of your messages never leaves this device. Warmlist gets only who wrote to whom, and when."
      />
    </Section>
  )
}
