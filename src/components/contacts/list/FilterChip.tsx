import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { Chip } from '@/components/shared/buttons/Chip'
import { AppText } from '@/components/shared/content/AppText'
import { Sheet } from '@/components/shared/overlays/Sheet'

import { FilterOptionList, type FilterOptionListProps } from './FilterOptionList'

type FilterChipProps<Value> = FilterOptionListProps<Value> & {
  label: string
  /** Shown in place of an empty list of options. */
  emptyText?: string
  confirmLabel?: string
}

/** A chip that opens a list of values, any number of which can be chosen. */
export function FilterChip<Value extends string>(props: FilterChipProps<Value>) {
  const { label, options, values, onChange, confirmLabel = 'Show contacts' } = props
  const [isOpen, setIsOpen] = useState(false)
  const title = `Filter by ${label.toLowerCase()}`
  const selectedLabels = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.label)
  const chipLabel =
    selectedLabels.length > 1 ? `${label} · ${selectedLabels.length}` : selectedLabels[0]
  const closeSheet = () => setIsOpen(false)

  return (
    <>
      <Chip
        label={chipLabel ?? label}
        accessibilityLabel={chipLabel ? `${title}: ${selectedLabels.join(', ')}` : title}
        trailingIcon={ChevronDown}
        isSelected={values.length > 0}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={title}
        onClose={closeSheet}
        footer={<Button label={confirmLabel} hasArrow onPress={closeSheet} />}
      >
        {options.length === 0 ? (
          <AppText color="textSecondary">{props.emptyText}</AppText>
        ) : (
          <FilterOptionList options={options} values={values} onChange={onChange} />
        )}
      </Sheet>
    </>
  )
}
