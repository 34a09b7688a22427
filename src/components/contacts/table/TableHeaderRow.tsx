import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import { type ContactOrder, toggleOrder } from '@/services/contacts/contactOrder'
import { pickWebProps } from '@/utils/webProps'

import { type Column, getColumnStyle } from './columns'
import { TableCheckbox } from './TableCheckbox'

type TableHeaderRowProps = ContactOrder & {
  columns: readonly Column[]
  height: number
  isAllSelected: boolean | 'mixed'
  onToggleAll: () => void
  onSort: (order: ContactOrder) => void
}

export const TableHeaderRow = memo(function TableHeaderRow(props: TableHeaderRowProps) {
  const { columns, height, sortKey, isDescending } = props
  const { colors } = useTheme()
  const direction = isDescending ? 'descending' : 'ascending'

  function renderContent({ key, label }: Column) {
    if (key === 'selection') {
      return (
        <TableCheckbox
          label="Select all contacts"
          isChecked={props.isAllSelected}
          onPress={props.onToggleAll}
        />
      )
    }
    const isSorted = key === sortKey
    const text = (
      <AppText variant="label" color={isSorted ? 'textPrimary' : undefined} numberOfLines={1}>
        {label}
      </AppText>
    )
    if (key === 'tags') return <View style={styles.content}>{text}</View>
    return (
      <Touchable
        aria-label={label}
        isRepeatable
        onPress={() => props.onSort(toggleOrder({ sortKey, isDescending }, key))}
        style={styles.content}
      >
        {text}
        {isSorted && <Icon icon={isDescending ? ArrowDown : ArrowUp} size={13} />}
      </Touchable>
    )
  }

  return (
    <View
      role="row"
      {...pickWebProps({ 'aria-rowindex': 1 })}
      style={[
        styles.row,
        { height, backgroundColor: colors.surfaceMuted, borderColor: colors.outline },
      ]}
    >
      {columns.map((column) => (
        <View
          key={column.key}
          role="columnheader"
          {...pickWebProps({ 'aria-sort': column.key === sortKey ? direction : undefined })}
          style={getColumnStyle(column)}
        >
          {renderContent(column)}
        </View>
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
  },
})
