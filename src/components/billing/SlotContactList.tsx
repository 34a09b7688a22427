import { FlashList } from '@shopify/flash-list'
import SearchX from 'lucide-react-native/icons/search-x'
import Trash from 'lucide-react-native/icons/trash'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { Touchable } from '@/components/shared/buttons/Touchable'
import { Avatar } from '@/components/shared/content/Avatar'
import { CheckMark } from '@/components/shared/content/CheckMark'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroupItem } from '@/components/shared/content/RowGroup'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { spacing } from '@/constants/theme'
import type { useSlotContacts } from '@/hooks/billing/useActiveContacts'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import { formatPosition } from '@/utils/contacts/contactLabels'
import { joinPresent } from '@/utils/text'

type SlotContactListProps = {
  isOverPlanLimit: boolean
  query: string
  search: ReturnType<typeof useSlotContacts>
  /** The row that Enter in the search field toggles. */
  highlightedIndex: number | undefined
  isChosen: (contactId: string) => boolean
  onToggle: (contactId: string) => void
  /** Gives each row a Delete button. */
  onDelete?: (contact: { id: string; name: string }) => void
  header?: ReactElement
}

export function SlotContactList({
  isOverPlanLimit,
  query,
  search,
  highlightedIndex,
  isChosen,
  onToggle,
  onDelete,
  header,
}: SlotContactListProps) {
  const { paddingHorizontal } = useScreenPadding()
  const contacts = search.data ?? []

  function renderEmptyState() {
    if (search.isError) return <ErrorState error={search.error} onRetry={search.refetch} />
    if (search.isPending) return <SkeletonRows />
    if (query === '') {
      return (
        <EmptyState
          icon={Users}
          title={isOverPlanLimit ? 'Nobody is waiting' : 'Nobody is active'}
        />
      )
    }
    const message = `Try another spelling, or look under ${isOverPlanLimit ? 'Active' : 'Waiting'}.`
    return <EmptyState icon={SearchX} title="Nobody matches" message={message} />
  }

  function loadNextPage() {
    if (search.hasNextPage && !search.isFetching) void search.fetchNextPage()
  }

  return (
    <FlashList
      data={contacts}
      extraData={isChosen}
      keyExtractor={(contact) => contact.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal, paddingBottom: spacing.lg }}
      onEndReached={loadNextPage}
      renderItem={({ item: contact, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === contacts.length - 1}>
          <View style={styles.row}>
            <Touchable
              style={styles.choice}
              role="checkbox"
              aria-checked={isChosen(contact.id)}
              aria-label={joinPresent([contact.name, contact.company], ', ')}
              onPress={() => onToggle(contact.id)}
            >
              <ListRow
                title={contact.name}
                isSelected={index === highlightedIndex}
                subtitle={formatPosition(contact)}
                leading={<Avatar name={contact.name} tier={contact.tier} />}
                trailing={<CheckMark isChecked={isChosen(contact.id)} />}
              />
            </Touchable>
            {onDelete && (
              <IconButton
                icon={Trash}
                label={`Delete ${contact.name}`}
                variant="plain"
                onPress={() => onDelete(contact)}
              />
            )}
          </View>
        </RowGroupItem>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        search.isFetchNextPageError ? (
          <Button
            label="Load more"
            variant="secondary"
            style={styles.more}
            onPress={loadNextPage}
          />
        ) : null
      }
    />
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1 },
  more: { marginTop: spacing.md },
})
