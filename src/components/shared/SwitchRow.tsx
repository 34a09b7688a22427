import { Switch } from 'react-native-paper'

import { ListRow, type ListRowProps } from '@/components/shared/ListRow'
import { useTheme } from '@/hooks/useTheme'

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'isDisabled'> & {
  value: boolean
  onChange: (value: boolean) => void
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme()
  return (
    <ListRow
      {...rowProps}
      actions={
        <Switch
          accessible
          aria-checked={value}
          // The native Switch does not translate aria-label.
          accessibilityLabel={rowProps.title}
          color={colors.success}
          disabled={isDisabled}
          value={value}
          onValueChange={onChange}
        />
      }
    />
  )
}
