import { useState } from 'react'

import { FollowUpRow } from '@/components/contacts/FollowUpRow'
import { Button } from '@/components/shared/buttons/Button'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { useDoubleTapGuard } from '@/hooks/shared/useDoubleTapGuard'
import { useDueFollowUps } from '@/hooks/today/useShortlist'

const COLLAPSED_ROW_COUNT = 3

export function FollowUpStrip({ onOpenContact }: { onOpenContact: (contactId: string) => void }) {
  const dueFollowUps = useDueFollowUps()
  const runOnce = useDoubleTapGuard()
  const [isExpanded, setIsExpanded] = useState(false)
  if (dueFollowUps.length === 0) return null

  const visibleFollowUps = isExpanded ? dueFollowUps : dueFollowUps.slice(0, COLLAPSED_ROW_COUNT)
  return (
    <Section label="Follow-ups due">
      <RowGroup>
        {visibleFollowUps.map(({ followUp, contactName }) => (
          <FollowUpRow
            key={followUp.id}
            followUp={followUp}
            contactName={followUp.owner === 'contact' ? `Waiting on ${contactName}` : contactName}
            guardToggle={runOnce}
            onPress={() => onOpenContact(followUp.contactId)}
          />
        ))}
        {dueFollowUps.length > COLLAPSED_ROW_COUNT && (
          <Button
            label={isExpanded ? 'Show fewer' : `Show all ${dueFollowUps.length}`}
            variant="quiet"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </Section>
  )
}
