import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import { ContactListView } from '@/components/contacts/list/ContactListView'
import { NoContactsState } from '@/components/contacts/list/NoContactsState'
import { ContactTableView } from '@/components/contacts/table/ContactTableView'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { TabHeader } from '@/components/shared/layout/TabHeader'
import { ImportDropZone } from '@/components/sources/ImportDropZone'
import { useContactCriteria } from '@/hooks/contacts/useContactCriteria'
import { useContactSelection } from '@/hooks/contacts/useContactSelection'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { ALL_CONTACTS_CRITERIA, buildContactCountQuery } from '@/services/contacts/listContacts'
import type { TabParamList } from '@/types/navigation'

type ContactsScreenProps = BottomTabScreenProps<TabParamList, 'Contacts'>

function ContactsContent({ route, navigation }: ContactsScreenProps) {
  const rootNavigation = useNavigation()
  const { isDesktop, isSplit, isWide } = useBreakpoint()
  const state = useContactCriteria()
  const selection = useContactSelection()
  const totalCount = useLocalQuery(buildContactCountQuery(ALL_CONTACTS_CRITERIA)).data

  const openContact = useCallback(
    (contactId: string) => {
      if (isSplit) navigation.setParams({ contactId })
      else rootNavigation.navigate('ContactDetail', { contactId })
    },
    [isSplit, navigation, rootNavigation],
  )
  const closeContact = useCallback(
    () => navigation.setParams({ contactId: undefined }),
    [navigation],
  )

  if (totalCount === 0) {
    return (
      <Screen header={!isDesktop && <TabHeader />}>
        <ScreenTitle title="Contacts" />
        <NoContactsState />
      </Screen>
    )
  }

  const ContactsView = isWide ? ContactTableView : ContactListView
  return (
    <ContactsView
      state={state}
      selection={selection}
      openContactId={route.params?.contactId}
      onOpenContact={openContact}
      onCloseContact={closeContact}
    />
  )
}

export function ContactsScreen(props: ContactsScreenProps) {
  return (
    <ImportDropZone>
      <ContactsContent {...props} />
    </ImportDropZone>
  )
}
