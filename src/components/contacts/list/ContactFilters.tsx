import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { SOURCE_KINDS, SOURCES } from '@/constants/sources'
import { spacing } from '@/constants/theme'
import { useTags } from '@/hooks/contacts/useTags'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import {
  type ContactCriteria,
  hasFilters,
  NO_FILTERS,
  type SourceFilter,
} from '@/services/contacts/listContacts'
import type { LocationOption } from '@/services/search/locations'
import { TIER_LABELS, TIERS } from '@/utils/contacts/cadence'

import { FilterChip } from './FilterChip'

type ContactFiltersProps = {
  criteria: ContactCriteria
  locations: LocationOption[]
  onChange: (changes: Partial<ContactCriteria>) => void
}

const TIER_FILTERS = TIERS.map((tier) => ({ value: tier, label: TIER_LABELS[tier] }))

const SOURCE_FILTERS: { value: SourceFilter; label: string }[] = [
  ...SOURCE_KINDS.map((kind) => ({ value: kind, label: SOURCES[kind].label })),
  { value: 'manual', label: 'Added by you' },
]

/** On a phone the chips scroll, since a second line would push the list down. */
function FilterChipRow({ children }: { children: ReactNode }) {
  const { isDesktop } = useBreakpoint()
  if (isDesktop) return <ChipRow>{children}</ChipRow>
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolledChips}
    >
      {children}
    </ScrollView>
  )
}

export function ContactFilters({ criteria, locations, onChange }: ContactFiltersProps) {
  const tags = useTags().data ?? []
  const isFiltered = hasFilters(criteria)
  const isSortedByName = criteria.sortKey === 'name'
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <FilterChipRow>
          {isFiltered && (
            <Chip
              label="All"
              accessibilityLabel="Show all contacts"
              onPress={() => onChange(NO_FILTERS)}
            />
          )}
          <FilterChip
            label="Tier"
            options={TIER_FILTERS}
            values={criteria.tiers}
            onChange={(tiers) => onChange({ tiers })}
          />
          <FilterChip
            label="Tag"
            options={tags.map(({ id, name, contactCount }) => ({
              value: id,
              label: name,
              count: contactCount,
            }))}
            values={criteria.tagIds}
            emptyText="No tags yet. Add one when you edit a contact."
            onChange={(tagIds) => onChange({ tagIds })}
          />
          <FilterChip
            label="Location"
            options={locations.map(({ key, name, contactCount }) => ({
              value: key,
              label: name,
              count: contactCount,
            }))}
            values={criteria.locationKeys}
            emptyText="No locations yet. They come with imports, or add one when you edit a contact."
            onChange={(locationKeys) => onChange({ locationKeys })}
          />
          <FilterChip
            label="Source"
            options={SOURCE_FILTERS}
            values={criteria.sources}
            onChange={(sources) => onChange({ sources })}
          />
          <Chip
            role="checkbox"
            label="Archived"
            isSelected={criteria.isArchived === true}
            onPress={() => onChange({ isArchived: !criteria.isArchived })}
          />
        </FilterChipRow>
      </View>
      <IconButton
        icon={isSortedByName ? CalendarClock : ArrowDownAZ}
        label={isSortedByName ? 'Sort by due date' : 'Sort by name'}
        variant="plain"
        color="textPrimary"
        onPress={() => onChange({ sortKey: isSortedByName ? 'dueDate' : 'name' })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginVertical: -spacing.xs,
    marginRight: -spacing.sm,
  },
  // The padding keeps the chips' hit slop inside the scroll view, which clips it.
  scroller: { marginVertical: -spacing.xs },
  scrolledChips: { gap: spacing.sm, paddingVertical: spacing.xs },
  chips: { flex: 1, paddingVertical: spacing.xs },
})
