import { Children, isValidElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/shared/content/Card'
import { radii } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import { createThemedStyles } from '@/utils/createThemedStyles'

/** A card of rows with a divider between each pair of children. */
export function RowGroup({ children }: { children: ReactNode }) {
  const { colors } = useTheme()
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.divider, { borderColor: colors.outline }]}>
          {row}
        </View>
      ))}
    </Card>
  )
}

type RowGroupItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode }

/** One row of a virtualised list, drawn as its slice of a RowGroup. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  const themedStyles = getThemedStyles(useTheme())
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
        themedStyles.item,
      ]}
    >
      {children}
    </View>
  )
}

const getThemedStyles = createThemedStyles(({ colors }) => ({
  item: { backgroundColor: colors.surface, borderColor: colors.outline },
}))

const styles = StyleSheet.create({
  divider: { borderTopWidth: 1 },
  item: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  firstItem: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
})
