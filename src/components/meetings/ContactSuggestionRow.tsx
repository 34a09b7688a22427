import X from 'lucide-react-native/icons/x'

import { Button } from '@/components/shared/buttons/Button'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { AppText } from '@/components/shared/content/AppText'
import { ListRow } from '@/components/shared/content/ListRow'
import type { SuggestionActions } from '@/hooks/meetings/useContactSuggestions'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import type { ContactSuggestion } from '@/types/meetings'
import { formatCount } from '@/utils/text'
import { formatShortDate, toCalendarDate } from '@/utils/time/dates'

type ContactSuggestionRowProps = { suggestion: ContactSuggestion; actions: SuggestionActions }

export function ContactSuggestionRow({ suggestion, actions }: ContactSuggestionRowProps) {
  const { email, meetingCount, lastMetAt } = suggestion
  const name = suggestion.name || email
  const lastDate = formatShortDate(toCalendarDate(lastMetAt, useTimezone()), useToday())
  return (
    <ListRow
      title={name}
      subtitle={name === email ? null : email}
      actions={
        <>
          <Button
            label="Add"
            accessibilityLabel={`Add ${name}`}
            variant="secondary"
            onPress={() => actions.addContact(suggestion)}
          />
          <IconButton
            icon={X}
            label={`Don't suggest ${name}`}
            variant="plain"
            onPress={() => actions.dismiss(suggestion)}
          />
        </>
      }
    >
      <AppText variant="secondary">{`${formatCount(meetingCount, 'meeting')} · ${lastDate}`}</AppText>
    </ListRow>
  )
}
