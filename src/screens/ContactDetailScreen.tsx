import { ContactDetailPane } from '@/components/contacts/ContactDetailPane'
import { useGoBack } from '@/hooks/useGoBack'
import type { RootScreenProps } from '@/navigation/types'

export function ContactDetailScreen({ route }: RootScreenProps<'ContactDetail'>) {
  const goBack = useGoBack()
  return <ContactDetailPane contactId={route.params.contactId} isFullScreen onDeleted={goBack} />
}
