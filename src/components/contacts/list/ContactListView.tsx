import { useCallback } from 'react'

import { ContactDetailPane } from '@/components/contacts/ContactDetailPane'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { Screen } from '@/components/shared/layout/Screen'
import { SplitView } from '@/components/shared/layout/SplitView'
import { TabHeader } from '@/components/shared/layout/TabHeader'
import { useContactList } from '@/hooks/contacts/useContactList'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useSearchSelection } from '@/hooks/shared/useSearchSelection'

import { ContactList } from './ContactList'
import { ContactListHeader } from './ContactListHeader'
import type { ContactsViewProps } from './contactsViewProps'
import { NoMatchesState } from './NoMatchesState'
import { SelectionBar } from './SelectionBar'

/** Contacts in a window that is too narrow for the table. */
export function ContactListView({ state, selection, onOpenContact, ...props }: ContactsViewProps) {
  const { criteria } = state
  const { selectedIds, setSelectedIds } = selection
  const { isDesktop, isSplit } = useBreakpoint()
  const list = useContactList(criteria)
  const search = useSearchSelection({
    searchText: criteria.searchText,
    // The list shows no cursor, so Enter takes the best match.
    results: list.contacts?.slice(0, 1),
    isStale: list.isStale,
    onPick: ({ id }) => (selectedIds ? selection.toggleContact(id) : onOpenContact(id)),
  })
  const openContactId = isSplit ? (props.openContactId ?? list.contacts?.[0]?.id) : undefined
  const startSelection = useCallback(() => setSelectedIds(new Set()), [setSelectedIds])

  function renderEmptyState() {
    if (list.error) return <ErrorState error={list.error} onRetry={list.reload} />
    return list.contacts ? <NoMatchesState state={state} /> : <SkeletonRows />
  }

  const selectionBar = selectedIds && (
    <SelectionBar selectedIds={selectedIds} criteria={criteria} onChange={setSelectedIds} />
  )

  return (
    <SplitView
      list={
        <Screen header={selectionBar ?? (!isDesktop && <TabHeader />)} isScrollable={false}>
          <ContactList
            criteria={criteria}
            list={list}
            selection={selection}
            openContactId={openContactId}
            onOpenContact={onOpenContact}
            emptyState={renderEmptyState()}
            header={
              <ContactListHeader
                state={state}
                list={list}
                searchFieldProps={search.fieldProps}
                isSelecting={selectedIds !== null}
                onStartSelection={startSelection}
              />
            }
          />
        </Screen>
      }
      detail={
        openContactId ? (
          <ContactDetailPane
            contactId={openContactId}
            onOpenContact={onOpenContact}
            onDeleted={props.onCloseContact}
          />
        ) : (
          <Screen>{null}</Screen>
        )
      }
    />
  )
}
