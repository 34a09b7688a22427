import { Avatar } from '@/components/shared/content/Avatar'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { SearchResultRow } from '@/components/shared/content/SearchResultRow'
import type { ContactSummary } from '@/services/contacts/listContacts'
import { formatPosition } from '@/utils/contacts/contactLabels'

type ContactResultsProps = {
  contacts: ContactSummary[]
  selectedIndex?: number
  onPick: (contact: ContactSummary) => void
}

export function ContactResults({ contacts, selectedIndex, onPick }: ContactResultsProps) {
  return (
    <RowGroup>
      {contacts.map((contact, index) => (
        <SearchResultRow
          key={contact.id}
          title={contact.name}
          subtitle={formatPosition(contact) || contact.email}
          leading={<Avatar name={contact.name} tier={contact.tier} size={36} />}
          isSelected={index === selectedIndex}
          onPress={() => onPick(contact)}
        />
      ))}
    </RowGroup>
  )
}
