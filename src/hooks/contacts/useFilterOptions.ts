import { SOURCE_KINDS, SOURCES } from '@/constants/sources'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import type { ContactFilter, SourceFilter } from '@/services/contacts/listContacts'
import { buildLocationsQuery, formatLocationKey } from '@/services/search/locations'
import { TIER_LABELS, TIERS } from '@/utils/contacts/cadence'

import { useTags } from './useTags'

type FilterOption<Value = string> = { value: Value; label: string; count?: number }

const TIER_OPTIONS = TIERS.map((tier) => ({ value: tier, label: TIER_LABELS[tier] }))

const SOURCE_OPTIONS: FilterOption<SourceFilter>[] = [
  ...SOURCE_KINDS.map((kind) => ({ value: kind, label: SOURCES[kind].label })),
  { value: 'manual', label: 'Added by you' },
]

function appendMissingValues(
  options: FilterOption[],
  values: string[],
  formatLabel: (value: string) => string,
): FilterOption[] {
  const missingValues = values.filter((value) => options.every((option) => option.value !== value))
  return [
    ...options,
    ...missingValues.map((value) => ({ value, label: formatLabel(value), count: 0 })),
  ]
}

/** The options of each filter. They include the values of `filter` that have ceased to exist. */
export function useFilterOptions(filter: Pick<ContactFilter, 'tagIds' | 'locationKeys'>) {
  const tags = useTags().data ?? []
  const locations = useLocalQuery(buildLocationsQuery()).data ?? []
  return {
    tiers: TIER_OPTIONS,
    tagIds: appendMissingValues(
      tags.map(({ id, name, contactCount }) => ({ value: id, label: name, count: contactCount })),
      filter.tagIds,
      () => 'Deleted tag',
    ),
    locationKeys: appendMissingValues(
      locations.map(({ key, name, contactCount }) => ({
        value: key,
        label: name,
        count: contactCount,
      })),
      filter.locationKeys,
      formatLocationKey,
    ),
    sources: SOURCE_OPTIONS,
  }
}
