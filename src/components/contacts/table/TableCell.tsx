import { memo, type ReactNode, type Ref } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { type ColorName, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import { pickWebProps } from '@/utils/webProps'

import { type Column, getCellId, getColumnStyle } from './columns'

type CellProps = { rowIndex: number; column: Column; isActive: boolean }

function useCellProps({ rowIndex, column, isActive }: CellProps) {
  const { colors } = useTheme()
  return {
    id: getCellId(rowIndex, column.key),
    ...pickWebProps({ role: column.key === 'name' ? 'rowheader' : 'gridcell' }),
    style: [
      getColumnStyle(column),
      isActive && [styles.active, { outlineColor: colors.accentText }],
    ],
  }
}

type ControlCellProps = CellProps & { ref?: Ref<View>; children: ReactNode }

export function ControlCell({ ref, children, ...props }: ControlCellProps) {
  return (
    <View ref={ref} {...useCellProps(props)}>
      {children}
    </View>
  )
}

type TextCellProps = CellProps & { text: string | null; color?: ColorName }

/** One element with no wrapper, because a search or a sort renders five of these in every row. */
export const TextCell = memo(function TextCell({ text, color, ...props }: TextCellProps) {
  const { style, ...cellProps } = useCellProps(props)
  return (
    <AppText
      {...cellProps}
      variant="caption"
      color={color}
      numberOfLines={1}
      style={[styles.text, style]}
    >
      {text}
    </AppText>
  )
})

const styles = StyleSheet.create({
  text: {
    alignSelf: 'center',
    // An empty cell has no line of text, and still shows the outline.
    minHeight: 28,
    paddingVertical: 6,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
  active: { borderRadius: 6, outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
})
