import { FlashList } from '@shopify/flash-list'
import { createContext, type ReactElement, use, useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { shallow } from 'zustand/shallow'

import { RowGroupItem } from '@/components/shared/content/RowGroup'
import { SectionLabel } from '@/components/shared/content/SectionLabel'
import { spacing } from '@/constants/theme'
import type { ContactListState } from '@/hooks/contacts/useContactList'
import type { ContactSelection } from '@/hooks/contacts/useContactSelection'
import { useTabListRef } from '@/hooks/navigation/useTabListRef'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import { useStableCallback } from '@/hooks/shared/useStableCallback'
import { useToday } from '@/hooks/shared/useToday'
import { type ContactListItem, groupContacts } from '@/services/contacts/groupContacts'
import type { ContactCriteria } from '@/services/contacts/listContacts'

import { ContactRow } from './ContactRow'

type ContactListProps = {
  criteria: ContactCriteria
  list: ContactListState
  selection: ContactSelection
  /** The contact that is shown beside the list. */
  openContactId?: string
  onOpenContact: (contactId: string) => void
  header: ReactElement
  emptyState: ReactElement
}

/** FlashList's default on a phone. In a browser it is 500, and a search renders all those rows. */
const DRAW_DISTANCE = 250

/** FlashList measures every row whenever it renders, so what a keystroke changes bypasses it. */
const SlotContext = createContext<Pick<ContactListProps, 'header' | 'emptyState'> | null>(null)

function ListHeader() {
  return use(SlotContext)?.header
}

function ListEmptyState() {
  return <View style={styles.empty}>{use(SlotContext)?.emptyState}</View>
}

/** Stale rows keep the headings of the criteria that they were read for. */
function useListItems(criteria: ContactCriteria, list: ContactListState, today: string) {
  const { contacts, isStale } = list
  const nextGrouping = { sortKey: criteria.sortKey, isSearch: criteria.searchText.trim() !== '' }
  const [grouping, setGrouping] = useState(nextGrouping)
  if (!isStale && !shallow(grouping, nextGrouping)) setGrouping(nextGrouping)
  return useMemo(() => groupContacts(contacts ?? [], grouping, today), [contacts, grouping, today])
}

export function ContactList({ criteria, list, selection, ...props }: ContactListProps) {
  const { openContactId, onOpenContact, header, emptyState } = props
  const { selectedIds, toggleContact } = selection
  const today = useToday()
  const { paddingHorizontal, paddingBottom } = useScreenPadding()
  const listRef = useTabListRef<ContactListItem>()
  const items = useListItems(criteria, list, today)
  const loadMore = useStableCallback(list.loadMore)

  const renderItem = useCallback(
    ({ item }: { item: ContactListItem }) => {
      if (item.kind === 'heading') {
        return (
          <View style={styles.heading}>
            <SectionLabel>{item.label}</SectionLabel>
          </View>
        )
      }
      const { id } = item.contact
      return (
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <ContactRow
            contact={item.contact}
            today={today}
            isSelecting={selectedIds !== null}
            isSelected={selectedIds ? selectedIds.has(id) : id === openContactId}
            onPress={selectedIds ? toggleContact : onOpenContact}
            onLongPress={toggleContact}
          />
        </RowGroupItem>
      )
    },
    [today, selectedIds, openContactId, onOpenContact, toggleContact],
  )

  const flashList = useMemo(
    () => (
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        ListHeaderComponent={ListHeader}
        ListEmptyComponent={ListEmptyState}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        drawDistance={DRAW_DISTANCE}
        // Anchoring on a row would scroll the search field away when the results change.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal, paddingBottom }}
      />
    ),
    [listRef, items, renderItem, loadMore, paddingHorizontal, paddingBottom],
  )

  return <SlotContext value={{ header, emptyState }}>{flashList}</SlotContext>
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: 10 },
  empty: { paddingTop: spacing.lg },
})
