import { FlashList } from '@shopify/flash-list'
import SearchX from 'lucide-react-native/icons/search-x'
import Users from 'lucide-react-native/icons/users'
import { StyleSheet } from 'react-native'

import { Avatar } from '@/components/shared/Avatar'
import { Button } from '@/components/shared/Button'
import { CheckMark } from '@/components/shared/CheckMark'
import { EmptyState } from '@/components/shared/EmptyState'
import { ErrorState } from '@/components/shared/ErrorState'
import { ListRow } from '@/components/shared/ListRow'
import { RowGroupItem } from '@/components/shared/RowGroup'
import { SkeletonRows } from '@/components/shared/Skeleton'
import { Touchable } from '@/components/shared/Touchable'
import { spacing } from '@/constants/theme'
import { useSlotContacts } from '@/hooks/useActiveContacts'
import { useScreenPadding } from '@/hooks/useScreenPadding'
import { formatPosition } from '@/utils/contactLabels'
import { joinPresent } from '@/utils/text'

type SlotContactListProps = {
  isHeld: boolean
  query: string
  isChosen: (contactId: string) => boolean
  onToggle: (contactId: string) => void
}

export function SlotContactList({ isHeld, query, isChosen, onToggle }: SlotContactListProps) {
  const { paddingHorizontal } = useScreenPadding()
  const search = useSlotContacts(isHeld, query)
  const contacts = search.data ?? []

  function renderEmptyState() {
    if (search.isError) return <ErrorState error={search.error} onRetry={search.refetch} />
    if (search.isPending) return <SkeletonRows />
    if (query === '') {
      return <EmptyState icon={Users} title={isHeld ? 'Nobody is waiting' : 'Nobody is active'} />
    }
    const message = `Try another spelling, or look under ${isHeld ? 'Active' : 'Waiting'}.`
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
          <Touchable
            role="checkbox"
            aria-checked={isChosen(contact.id)}
            aria-label={joinPresent([contact.name, contact.company], ', ')}
            onPress={() => onToggle(contact.id)}
          >
            <ListRow
              title={contact.name}
              subtitle={formatPosition(contact)}
              numberOfLines={1}
              leading={<Avatar name={contact.name} tier={contact.tier} />}
              trailing={<CheckMark isChecked={isChosen(contact.id)} />}
            />
          </Touchable>
        </RowGroupItem>
      )}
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
  more: { marginTop: spacing.md },
})
