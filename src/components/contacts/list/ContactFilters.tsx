import { memo } from 'react'

import { SavedFiltersChip } from '@/components/contacts/savedFilters/SavedFiltersChip'
import { Chip } from '@/components/shared/buttons/Chip'
import type { ContactCriteriaState } from '@/hooks/contacts/useContactCriteria'
import { useFilterOptions } from '@/hooks/contacts/useFilterOptions'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { type ContactFilter, hasFilters, NO_FILTERS } from '@/services/contacts/listContacts'

import { FilterChip } from './FilterChip'

const SYNCING_TEXT = 'These appear once your contacts have synced.'

type FieldChipsProps = Omit<ContactFilter, 'searchText'> & {
  onChange: (changes: Partial<ContactFilter>) => void
}

/** Takes no search text, so that a keystroke does not render it. */
const FieldChips = memo(function FieldChips({ onChange, ...filter }: FieldChipsProps) {
  const options = useFilterOptions(filter)
  const isSyncing = useSyncStatus((status) => status.firstSyncProgress !== null)
  return (
    <>
      <FilterChip
        label="Tier"
        options={options.tiers}
        values={filter.tiers}
        onChange={(tiers) => onChange({ tiers })}
      />
      <FilterChip
        label="Tag"
        options={options.tagIds}
        values={filter.tagIds}
        emptyText={isSyncing ? SYNCING_TEXT : 'No tags yet. Add one when you edit a contact.'}
        onChange={(tagIds) => onChange({ tagIds })}
      />
      <FilterChip
        label="Location"
        options={options.locationKeys}
        values={filter.locationKeys}
        emptyText={
          isSyncing
            ? SYNCING_TEXT
            : 'No locations yet. They come with imports, or add one when you edit a contact.'
        }
        onChange={(locationKeys) => onChange({ locationKeys })}
      />
      <FilterChip
        label="Source"
        options={options.sources}
        values={filter.sources}
        onChange={(sources) => onChange({ sources })}
      />
      <Chip
        role="checkbox"
        label="Archived"
        isSelected={filter.isArchived === true}
        onPress={() => onChange({ isArchived: !filter.isArchived })}
      />
    </>
  )
})

/** The filter chips, for the caller to lay out in a row. */
export const ContactFilters = memo(function ContactFilters({
  state,
}: {
  state: ContactCriteriaState
}) {
  const { criteria, updateCriteria, savedFilter } = state

  function clearFilters() {
    const isSearchSaved = savedFilter?.searchText === criteria.searchText
    updateCriteria({ ...NO_FILTERS, searchText: isSearchSaved ? '' : criteria.searchText })
    state.setSavedFilterId(null)
  }

  return (
    <>
      {(hasFilters(criteria) || savedFilter) && (
        <Chip label="All" accessibilityLabel="Show all contacts" onPress={clearFilters} />
      )}
      <SavedFiltersChip state={state} />
      <FieldChips
        tiers={criteria.tiers}
        tagIds={criteria.tagIds}
        locationKeys={criteria.locationKeys}
        sources={criteria.sources}
        isArchived={criteria.isArchived}
        onChange={updateCriteria}
      />
    </>
  )
})
