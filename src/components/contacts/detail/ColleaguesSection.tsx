import { keepPreviousData } from '@tanstack/react-query'
import { useState } from 'react'

import { Avatar } from '@/components/shared/content/Avatar'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildColleaguesQuery } from '@/services/contacts/colleagues'
import type { Contact } from '@/types/contacts'
import { formatNumber } from '@/utils/text'

const INITIAL_LIMIT = 4
const LIMIT_STEP = 25

type ColleaguesSectionProps = { contact: Contact; onOpenContact: (contactId: string) => void }

export function ColleaguesSection({ contact, onOpenContact }: ColleaguesSectionProps) {
  const [limit, setLimit] = useState(INITIAL_LIMIT)
  const { data: colleagues } = useLocalQuery(buildColleaguesQuery(contact, limit), {
    placeholderData: keepPreviousData,
  })
  if (!colleagues?.totalCount) return null
  const hiddenCount = colleagues.totalCount - colleagues.contacts.length
  return (
    <Section label={`Also at ${contact.company}`}>
      <RowGroup>
        {colleagues.contacts.map(({ id, name, title, tier }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={title}
            numberOfLines={2}
            leading={<Avatar name={name} tier={tier} size={36} />}
            hasChevron
            onPress={() => onOpenContact(id)}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title="Show more colleagues"
            titleColor="accentText"
            trailing={formatNumber(hiddenCount)}
            onPress={() => setLimit(limit + LIMIT_STEP)}
          />
        )}
      </RowGroup>
    </Section>
  )
}
