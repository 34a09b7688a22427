import { FlashList } from '@shopify/flash-list'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Search from 'lucide-react-native/icons/search'
import Users from 'lucide-react-native/icons/users'
import { StyleSheet, View } from 'react-native'

import { AcceptSuggestionsButton } from '@/components/keyPeople/AcceptSuggestionsButton'
import { SuggestionSection } from '@/components/keyPeople/SuggestionSection'
import { TierChoiceRow } from '@/components/keyPeople/TierChoiceRow'
import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { RowGroupItem } from '@/components/shared/content/RowGroup'
import { SectionLabel } from '@/components/shared/content/SectionLabel'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { Notice } from '@/components/shared/feedback/Notice'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { FREE_LIMITS } from '@/constants/plans'
import { spacing } from '@/constants/theme'
import { usePlan } from '@/hooks/billing/usePlan'
import type { PickerContacts } from '@/hooks/keyPeople/usePickerContacts'
import type { TierPicks } from '@/hooks/keyPeople/useTierPicks'
import { useTierSuggestions } from '@/hooks/keyPeople/useTierSuggestions'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'

type PickerListProps = {
  searchText: string
  search: PickerContacts
  tierPicks: TierPicks
  /** The row that Enter in the search field acts on. */
  highlightedIndex: number | undefined
}

const SUGGESTED_TIERS = ['top', 'warm'] as const

function RetryNotice({ text, onRetry }: { text: string; onRetry: () => void }) {
  return (
    <Notice
      icon={CloudOff}
      color="tierWarm"
      text={text}
      action={<Button label="Retry" variant="text" onPress={onRetry} />}
    />
  )
}

/** The suggestions and everyone else, or the matches of `searchText`. */
export function PickerList({ searchText, search, tierPicks, highlightedIndex }: PickerListProps) {
  const screenPadding = useScreenPadding()
  const isFreePlan = usePlan() === 'free'
  const isSyncing = useSyncStatus((status) => status.isSyncing)
  const suggestionQuery = useTierSuggestions()
  const suggestions = searchText ? [] : (suggestionQuery.data ?? [])
  // Suggestions that arrived later would move the rows under the user's finger.
  const isLoading = !search.contacts || (!searchText && suggestionQuery.isPending)
  const suggestedIds = new Set(suggestions.map(({ id }) => id))
  const contacts = isLoading
    ? []
    : (search.contacts ?? []).filter(({ id }) => !suggestedIds.has(id))

  function renderEmptyList() {
    if (search.error) return <ErrorState error={search.error} onRetry={search.retry} />
    if (isLoading) return <SkeletonRows />
    if (searchText)
      return <EmptyState icon={Search} title="Nobody found" message="Try a name or a company." />
    if (suggestions.length > 0) return null
    if (isSyncing) return <SkeletonRows />
    return <EmptyState icon={Users} title="No contacts yet" message="Import some people first." />
  }

  function renderIntroduction() {
    return (
      <>
        <AppText color="textSecondary">
          Top contacts come up weekly and warm ones monthly. About 10 top and 20 warm make a good
          start.
          {isFreePlan &&
            ` Your picks come first among the free plan's ${FREE_LIMITS.contacts} contacts.`}
        </AppText>
        {suggestionQuery.isError && (
          <RetryNotice
            text="Couldn't load suggestions. You can still pick below."
            onRetry={() => void suggestionQuery.refetch()}
          />
        )}
        <AcceptSuggestionsButton suggestions={suggestions} tierPicks={tierPicks} />
        {SUGGESTED_TIERS.map((tier) => (
          <SuggestionSection
            key={tier}
            tier={tier}
            contacts={suggestions.filter(({ suggestedTier }) => suggestedTier === tier)}
            tierPicks={tierPicks}
          />
        ))}
        {contacts.length > 0 && (
          <SectionLabel>{suggestions.length > 0 ? 'Everyone else' : 'Everyone'}</SectionLabel>
        )}
      </>
    )
  }

  return (
    <FlashList
      data={contacts}
      keyExtractor={(contact) => contact.id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === contacts.length - 1}>
          <TierChoiceRow
            contact={item}
            isHighlighted={index === highlightedIndex}
            tier={tierPicks.getTier(item)}
            onChange={(tier) => tierPicks.setTier([item], tier)}
          />
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {search.isActiveOnly && (
            <RetryNotice text="Only your active contacts are shown." onRetry={search.retry} />
          )}
          {!searchText && renderIntroduction()}
        </View>
      }
      ListEmptyComponent={renderEmptyList()}
      onEndReached={search.loadMore}
      // The suggestions return above the rows after a search, and must be in view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={screenPadding}
    />
  )
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.sm } })
