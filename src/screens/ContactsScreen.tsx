import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import { ContactDetailPane } from '@/components/contacts/ContactDetailPane'
import { ContactList } from '@/components/contacts/list/ContactList'
import { ContactListHeader } from '@/components/contacts/list/ContactListHeader'
import { NoContactsState } from '@/components/contacts/list/NoContactsState'
import { NoMatchesState } from '@/components/contacts/list/NoMatchesState'
import { SelectionBar } from '@/components/contacts/list/SelectionBar'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { SplitView } from '@/components/shared/layout/SplitView'
import { TabHeader } from '@/components/shared/layout/TabHeader'
import { ImportDropZone } from '@/components/sources/ImportDropZone'
import { useContactList } from '@/hooks/contacts/useContactList'
import { useContactSelection } from '@/hooks/contacts/useContactSelection'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { DEFAULT_CRITERIA } from '@/services/contacts/listContacts'
import type { TabParamList } from '@/types/navigation'

type ContactsScreenProps = BottomTabScreenProps<TabParamList, 'Contacts'>

function ContactsContent({ route, navigation }: ContactsScreenProps) {
  const rootNavigation = useNavigation()
  const { isDesktop, isSplit } = useBreakpoint()
  const list = useContactList()
  const selection = useContactSelection()
  const { criteria, contacts } = list
  const { selectedIds, setSelectedIds } = selection
  const openContactId = isSplit ? (route.params?.contactId ?? contacts?.[0]?.id) : undefined

  const openContact = useCallback(
    (contactId: string) => {
      if (isSplit) navigation.setParams({ contactId })
      else rootNavigation.navigate('ContactDetail', { contactId })
    },
    [isSplit, navigation, rootNavigation],
  )

  function renderEmptyState() {
    if (list.error) return <ErrorState error={list.error} onRetry={list.reload} />
    if (!contacts) return <SkeletonRows />
    return (
      <NoMatchesState
        criteria={criteria}
        onShowArchived={() => list.updateCriteria({ isArchived: true })}
        onClear={() => list.updateCriteria({ ...DEFAULT_CRITERIA, sortKey: criteria.sortKey })}
      />
    )
  }

  const tabHeader = !isDesktop && <TabHeader />

  if (list.totalCount === 0) {
    return (
      <Screen header={tabHeader}>
        <ScreenTitle title="Contacts" />
        <NoContactsState />
      </Screen>
    )
  }

  const selectionBar = selectedIds && (
    <SelectionBar selectedIds={selectedIds} criteria={criteria} onChange={setSelectedIds} />
  )

  return (
    <SplitView
      list={
        <Screen header={selectionBar ?? tabHeader} isScrollable={false}>
          <ContactList
            list={list}
            selection={selection}
            openContactId={openContactId}
            onOpenContact={openContact}
            emptyState={renderEmptyState()}
            header={
              <ContactListHeader
                list={list}
                isSelecting={selectedIds !== null}
                onStartSelection={() => setSelectedIds(new Set())}
              />
            }
          />
        </Screen>
      }
      detail={
        openContactId ? (
          <ContactDetailPane
            contactId={openContactId}
            onOpenContact={openContact}
            onDeleted={() => navigation.setParams({ contactId: undefined })}
          />
        ) : (
          <Screen>{null}</Screen>
        )
      }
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
