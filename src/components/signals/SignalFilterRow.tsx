import { FilterChip } from '@/components/contacts/list/FilterChip'
import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { SIGNAL_TYPE_LABELS } from '@/constants/signalKinds'
import { hasSignalFilters, NO_SIGNAL_FILTERS, type SignalFilters } from '@/services/signals/signals'
import { TIER_LABELS, TIERS } from '@/utils/contacts/cadence'

type SignalFilterRowProps = { filters: SignalFilters; onChange: (filters: SignalFilters) => void }

const CONFIRM_LABEL = 'Show signals'
const TIER_FILTERS = TIERS.map((tier) => ({ value: tier, label: TIER_LABELS[tier] }))
const TYPE_FILTERS = (['promotion', 'job_change', 'milestone'] as const).map((type) => ({
  value: type,
  label: SIGNAL_TYPE_LABELS[type],
}))

export function SignalFilterRow({ filters, onChange }: SignalFilterRowProps) {
  return (
    <ChipRow>
      <Chip
        label="All"
        accessibilityLabel="Show all signals"
        isSelected={!hasSignalFilters(filters)}
        onPress={() => onChange(NO_SIGNAL_FILTERS)}
      />
      <FilterChip
        label="Tier"
        confirmLabel={CONFIRM_LABEL}
        options={TIER_FILTERS}
        values={filters.tiers}
        onChange={(tiers) => onChange({ ...filters, tiers })}
      />
      <FilterChip
        label="Type"
        confirmLabel={CONFIRM_LABEL}
        options={TYPE_FILTERS}
        values={filters.types}
        onChange={(types) => onChange({ ...filters, types })}
      />
    </ChipRow>
  )
}
