import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { Chip } from '@/components/shared/buttons/Chip'
import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { CheckMark } from '@/components/shared/content/CheckMark'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { spacing } from '@/constants/theme'
import { toggleValue } from '@/utils/toggleValue'

type FilterChipProps<Value> = {
  label: string
  options: readonly { value: Value; label: string }[]
  values: Value[]
  onChange: (values: Value[]) => void
  /** Shown in place of an empty list of options. */
  emptyText?: string
}

/** A chip that opens a list of values, any number of which can be chosen. */
export function FilterChip<Value extends string>(props: FilterChipProps<Value>) {
  const { label, options, values, onChange } = props
  const [isOpen, setIsOpen] = useState(false)
  const title = `Filter by ${label.toLowerCase()}`
  const chosenLabels = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.label)
  const chipLabel = chosenLabels.length > 1 ? `${label} · ${chosenLabels.length}` : chosenLabels[0]
  const closeSheet = () => setIsOpen(false)

  return (
    <>
      <Chip
        label={chipLabel ?? label}
        accessibilityLabel={chipLabel ? `${title}: ${chosenLabels.join(', ')}` : title}
        trailingIcon={ChevronDown}
        isSelected={values.length > 0}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={title}
        onClose={closeSheet}
        footer={<Button label="Show contacts" hasArrow onPress={closeSheet} />}
      >
        {options.length === 0 ? (
          <AppText color="textSecondary">{props.emptyText}</AppText>
        ) : (
          <RowGroup>
            {options.map((option) => (
              <Touchable
                key={option.value}
                role="checkbox"
                aria-label={option.label}
                aria-checked={values.includes(option.value)}
                onPress={() => onChange(toggleValue(values, option.value))}
                style={styles.option}
              >
                <AppText variant="row" style={styles.label}>
                  {option.label}
                </AppText>
                <CheckMark isChecked={values.includes(option.value)} />
              </Touchable>
            ))}
          </RowGroup>
        )}
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  label: { flex: 1 },
})
