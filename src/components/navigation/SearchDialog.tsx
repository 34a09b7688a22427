import { useNavigation } from '@react-navigation/native'

import { ContactSearchResults } from '@/components/contacts/ContactSearchResults'
import { Sheet } from '@/components/shared/overlays/Sheet'

/** Finds a contact from anywhere, with the keyboard alone. */
export function SearchDialog({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const navigation = useNavigation()

  function openContact(contactId: string) {
    onClose()
    navigation.navigate('ContactDetail', { contactId })
  }

  return (
    <Sheet isVisible={isVisible} title="Find someone" isScrollable={false} onClose={onClose}>
      <ContactSearchResults onSelect={({ id }) => openContact(id)} />
    </Sheet>
  )
}
