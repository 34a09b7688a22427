import { FlashList } from '@shopify/flash-list'
import { type ReactElement, useCallback, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { RowGroupItem } from '@/components/shared/content/RowGroup'
import { SectionLabel } from '@/components/shared/content/SectionLabel'
import { spacing } from '@/constants/theme'
import type { ContactListState } from '@/hooks/contacts/useContactList'
import type { ContactSelection } from '@/hooks/contacts/useContactSelection'
import { useTabListRef } from '@/hooks/navigation/useTabListRef'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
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

export function ContactList({ criteria, list, selection, ...props }: ContactListProps) {
  const { openContactId, onOpenContact } = props
  const { contacts } = list
  const { selectedIds, toggleContact } = selection
  const today = useToday()
  const padding = useScreenPadding()
  const listRef = useTabListRef<ContactListItem>()
  const { sortKey } = criteria
  const isSearch = criteria.searchText.trim() !== ''
  // Neither this nor `renderItem` changes on a keystroke, so the rows render only with its results.
  const items = useMemo(
    () => groupContacts(contacts ?? [], { sortKey, isSearch }, today),
    [contacts, sortKey, isSearch, today],
  )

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

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      ListHeaderComponent={props.header}
      ListEmptyComponent={<View style={styles.empty}>{props.emptyState}</View>}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      drawDistance={DRAW_DISTANCE}
      // Anchoring on a row would scroll the search field away when the results change.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
    />
  )
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: 10 },
  empty: { paddingTop: spacing.lg },
})
