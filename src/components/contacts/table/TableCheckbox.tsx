import Check from 'lucide-react-native/icons/check'
import Minus from 'lucide-react-native/icons/minus'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable, type TouchableProps } from '@/components/shared/buttons/Touchable'
import { Icon } from '@/components/shared/content/Icon'
import { useTheme } from '@/hooks/shared/useTheme'

type TableCheckboxProps = Pick<TouchableProps, 'onPress' | 'tabIndex'> & {
  label: string
  isChecked: boolean | 'mixed'
}

const Box = memo(function Box({ isChecked }: Pick<TableCheckboxProps, 'isChecked'>) {
  const { colors } = useTheme()
  const boxColors = isChecked
    ? { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary }
    : { borderColor: colors.textSecondary }
  return (
    <View style={[styles.box, boxColors]}>
      {isChecked && (
        <Icon icon={isChecked === 'mixed' ? Minus : Check} size={12} color="background" />
      )}
    </View>
  )
})

export function TableCheckbox({ label, isChecked, ...touchableProps }: TableCheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.target}
      {...touchableProps}
    >
      <Box isChecked={isChecked} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 15,
    height: 15,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 4,
  },
})
