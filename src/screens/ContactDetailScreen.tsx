import { ContactDetailPane } from '@/components/contacts/ContactDetailPane'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import type { RootScreenProps } from '@/types/navigation'

export function ContactDetailScreen({ route, navigation }: RootScreenProps<'ContactDetail'>) {
  const goBack = useGoBack()
  return (
    <ContactDetailPane
      contactId={route.params.contactId}
      isFullScreen
      onDeleted={goBack}
      onReplaced={(contactId) => navigation.setParams({ contactId })}
    />
  )
}
