import Check from 'lucide-react-native/icons/check'

import { Icon } from '@/components/shared/content/Icon'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Sheet, type SheetProps } from '@/components/shared/overlays/Sheet'

type OptionSheetProps<Value> = Pick<SheetProps, 'isVisible' | 'title' | 'subtitle' | 'onClose'> & {
  options: readonly { value: Value; label: string }[]
  selectedValue: unknown
  onSelect: (value: Value) => void
}

/** A list with one ticked option. Choosing one closes the sheet. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map(({ value, label }) => (
          <ListRow
            key={label}
            title={label}
            isSelected={value === selectedValue}
            trailing={value === selectedValue && <Icon icon={Check} color="accentText" />}
            onPress={() => {
              if (value !== selectedValue) onSelect(value)
              sheetProps.onClose()
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
