import CloudOff from 'lucide-react-native/icons/cloud-off'
import Sparkles from 'lucide-react-native/icons/sparkles'

import { Button } from '@/components/shared/buttons/Button'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { Notice } from '@/components/shared/feedback/Notice'
import { TierChoiceRow } from '@/components/sources/TierChoiceRow'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import type { useTierSuggestions } from '@/hooks/imports/useTierSuggestions'
import { useAccount } from '@/hooks/session/useAccount'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import { setContactTier } from '@/services/contacts/bulkEdits'
import type { TierSuggestion } from '@/types/generated'
import { TIER_LABELS } from '@/utils/contacts/cadence'
import { formatCount } from '@/utils/text'
import { formatShortDate, toCalendarDate } from '@/utils/time/dates'

const SUGGESTED_TIERS = ['top', 'warm'] as const

export function TierSuggestionSection({
  suggestedContacts,
  query,
}: ReturnType<typeof useTierSuggestions>) {
  const account = useAccount()
  const writeWithUndo = useUndoableWrite()
  const today = useToday()
  const timezone = useTimezone()

  function formatReason({ reason, sentMailCount, lastTouchAt }: TierSuggestion): string {
    if (reason === 'crm_customer' || lastTouchAt === null) return 'Customer in your CRM'
    return reason === 'frequent_mail'
      ? `You sent ${formatCount(sentMailCount, 'email')}`
      : `In touch on ${formatShortDate(toCalendarDate(lastTouchAt, timezone), today)}`
  }

  if (query.isError) {
    return (
      <Notice
        icon={CloudOff}
        color="tierWarm"
        text="Couldn't load suggestions. You can still pick below."
        action={<Button label="Retry" variant="text" onPress={() => void query.refetch()} />}
      />
    )
  }

  return SUGGESTED_TIERS.map((tier) => {
    const rows = suggestedContacts.filter(({ suggestion }) => suggestion.tier === tier)
    if (rows.length === 0) return null
    const openIds = rows.flatMap(({ contact }) => (contact.tier === 'other' ? contact.id : []))
    const tierName = TIER_LABELS[tier].toLowerCase()
    const peopleText = formatCount(openIds.length, 'person', 'people')
    return (
      <Section key={tier} label={`Suggested as ${tierName}`}>
        <RowGroup>
          {rows.map(({ contact, suggestion }) => (
            <TierChoiceRow key={contact.id} contact={contact} subtitle={formatReason(suggestion)} />
          ))}
        </RowGroup>
        <Button
          label={openIds.length > 0 ? `Make ${peopleText} ${tierName}` : 'All picked'}
          variant="secondary"
          icon={Sparkles}
          isDisabled={openIds.length === 0}
          onPress={() =>
            void writeWithUndo(
              setContactTier(account, openIds, tier),
              `Moved ${peopleText} to ${tierName}`,
            )
          }
        />
      </Section>
    )
  })
}
