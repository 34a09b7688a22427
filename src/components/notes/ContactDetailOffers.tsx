import Cake from 'lucide-react-native/icons/cake'
import MapPin from 'lucide-react-native/icons/map-pin'

import { Chip } from '@/components/shared/buttons/Chip'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { useRecord } from '@/hooks/data/useRecord'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { acceptDetailOffer, listDetailOffers } from '@/services/notes/detailOffers'
import type { VoiceNote } from '@/types/notes'
import { formatBirthday } from '@/utils/contacts/birthdays'
import { getFirstName } from '@/utils/text'

const FIELDS = {
  location: { label: 'Location', icon: MapPin, format: (location: string) => location },
  birthday: { label: 'Birthday', icon: Cake, format: formatBirthday },
}

/** Offers the location and the birthday that a note mentions. A change is saved at once. */
export function ContactDetailOffers({ note }: { note: VoiceNote }) {
  const account = useAccount()
  const writeWithUndo = useUndoableWrite()
  const contact = useRecord('contacts', note.contactId).data
  const offers = contact ? listDetailOffers(note, contact) : []
  if (!contact || offers.length === 0) return null

  return (
    <Section label={`For ${getFirstName(contact.name)}'s details`}>
      <RowGroup>
        {offers.map((offer) => {
          const { label, icon, format } = FIELDS[offer.field]
          const currentValue = contact[offer.field]
          const action = currentValue ? 'Replace' : 'Add'
          return (
            <ListRow
              key={offer.field}
              leading={<IconTile icon={icon} />}
              title={format(offer.value)}
              subtitle={currentValue ? `${label} · now ${format(currentValue)}` : label}
              actions={
                <Chip
                  label={action}
                  accessibilityLabel={`${action} ${offer.field}`}
                  onPress={() =>
                    writeWithUndo(acceptDetailOffer(account, contact.id, offer), `${label} saved`)
                  }
                />
              }
            />
          )
        })}
      </RowGroup>
    </Section>
  )
}
