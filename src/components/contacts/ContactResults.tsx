import { Avatar } from '@/components/shared/content/Avatar'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import type { ContactSummary } from '@/services/contacts/listContacts'
import { formatPosition } from '@/utils/contacts/contactLabels'

type ContactResultsProps = {
  contacts: ContactSummary[]
  onPick: (contact: ContactSummary) => void
}

export function ContactResults({ contacts, onPick }: ContactResultsProps) {
  return (
    <RowGroup>
      {contacts.map((contact) => (
        <ListRow
          key={contact.id}
          title={contact.name}
          subtitle={formatPosition(contact) || contact.email}
          leading={<Avatar name={contact.name} tier={contact.tier} size={36} />}
          onPress={() => onPick(contact)}
        />
      ))}
    </RowGroup>
  )
}
