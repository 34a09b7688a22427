import { Switch } from 'react-native-paper'

import { ListRow, type ListRowProps } from '@/components/shared/content/ListRow'
import { useTheme } from '@/hooks/shared/useTheme'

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
          // Not aria-* props: a phone ignores them here, and a browser puts them on a wrapper.
          accessibilityState={{ checked: value }}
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
