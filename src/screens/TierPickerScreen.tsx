import { FlashList } from '@shopify/flash-list'
import Search from 'lucide-react-native/icons/search'
import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { RowGroupItem } from '@/components/shared/content/RowGroup'
import { SectionLabel } from '@/components/shared/content/SectionLabel'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { SearchField } from '@/components/shared/fields/SearchField'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { TierChoiceRow } from '@/components/sources/TierChoiceRow'
import { TierSuggestionSection } from '@/components/sources/TierSuggestionSection'
import { spacing } from '@/constants/theme'
import { useContactSearch } from '@/hooks/contacts/useContactSearch'
import { useTierCounts } from '@/hooks/imports/useTierCounts'
import { useTierSuggestions } from '@/hooks/imports/useTierSuggestions'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { formatPosition } from '@/utils/contacts/contactLabels'
import { formatNumber } from '@/utils/text'

const PAGE_SIZE = 100

export function TierPickerScreen() {
  const goBack = useGoBack()
  const screenPadding = useScreenPadding()
  const isSyncing = useSyncStatus((status) => status.isSyncing)
  const [searchText, setSearchText] = useState('')
  const [limit, setLimit] = useState(PAGE_SIZE)
  const { data: contacts, error, refetch } = useContactSearch({ searchText }, limit)
  const suggestions = useTierSuggestions()
  const { top, warm } = useTierCounts()

  function renderEmptyList() {
    if (error) return <ErrorState error={error} onRetry={() => void refetch()} />
    if (searchText) {
      return <EmptyState icon={Search} title="Nobody found" message="Try a name or a company." />
    }
    if (!contacts || isSyncing) return <SkeletonRows />
    return <EmptyState icon={Users} title="No contacts yet" message="Import some people first." />
  }

  const listHeader = searchText ? null : (
    <View style={styles.listHeader}>
      <AppText color="textSecondary">
        Top contacts come up weekly and warm ones monthly. Everyone else stays quarterly.
      </AppText>
      <TierSuggestionSection {...suggestions} />
      {contacts?.length ? <SectionLabel>Everyone</SectionLabel> : null}
    </View>
  )

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <StackHeader title="Pick your key people" />
          <SearchField
            label="Search name or company"
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      footer={
        <Button
          label={
            top + warm > 0 ? `Done · ${formatNumber(top)} top, ${formatNumber(warm)} warm` : 'Done'
          }
          hasArrow
          onPress={goBack}
        />
      }
    >
      <FlashList
        data={contacts}
        keyExtractor={(contact) => contact.id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index + 1 === contacts?.length}>
            <TierChoiceRow contact={item} subtitle={formatPosition(item)} />
          </RowGroupItem>
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={renderEmptyList()}
        onEndReached={() => contacts?.length === limit && setLimit(limit + PAGE_SIZE)}
        // The suggestions arrive above the rows and must stay in view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={screenPadding}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ listHeader: { gap: spacing.md, paddingBottom: spacing.sm } })
