import { replaceEqualDeep } from '@tanstack/react-query'
import { memo, type Ref, useState } from 'react'
import { type GestureResponderEvent, Pressable, StyleSheet, type View } from 'react-native'
import { shallow } from 'zustand/shallow'

import { useTheme } from '@/hooks/shared/useTheme'
import type { ContactSummary } from '@/services/contacts/listContacts'
import type { Tag } from '@/types/contacts'
import { resolveTone } from '@/utils/colors'
import { isContactDue } from '@/utils/contacts/dueLabels'
import { pickWebProps } from '@/utils/webProps'

import { formatLastTouch, formatNextDue, formatShortLocation } from './cellLabels'
import type { Column, ColumnKey } from './columns'
import { ControlCell, TextCell } from './TableCell'
import { NameButton, TagsButton, TierButton } from './TableCellContent'
import { TableCheckbox } from './TableCheckbox'
import type { CellPressHandler } from './useTableNavigation'

/** The values that are equal for every row. */
export type RowContext = {
  columns: readonly Column[]
  rowHeight: number
  tags: readonly Tag[]
  maxPillCount: number
  today: string
  timezone: string
  activeCellRef: Ref<View>
  onPressCell: CellPressHandler
}

type TableRowProps = {
  context: RowContext
  rowIndex: number
  contact: ContactSummary
  isSelected: boolean
  /** The contact is shown in the side panel. */
  isOpen: boolean
  /** The column of the cell that keys act on, if it is in this row. */
  activeColumnKey: ColumnKey | undefined
}

/** Scrolling reads overlapping pages, so most rows receive an equal contact in a new object. */
function arePropsEqual(previous: TableRowProps, next: TableRowProps): boolean {
  return shallow(previous, { ...next, contact: replaceEqualDeep(previous.contact, next.contact) })
}

export const TableRow = memo(function TableRow(props: TableRowProps) {
  const { context, rowIndex, contact, isSelected, isOpen, activeColumnKey } = props
  const { rowHeight, today } = context
  const theme = useTheme()
  const [isHovered, setIsHovered] = useState(false)
  const createPressHandler = (columnKey: ColumnKey) => (event?: GestureResponderEvent) =>
    context.onPressCell({ rowIndex, columnKey }, event)

  function getBackgroundColor() {
    if (isSelected) return resolveTone(theme, 'tierOther').background
    if (isOpen) return resolveTone(theme, 'primary').background
    return isHovered ? theme.colors.surfaceMuted : theme.colors.surface
  }

  function renderControl(key: 'selection' | 'name' | 'tier' | 'tags') {
    switch (key) {
      case 'selection':
        return (
          <TableCheckbox
            label={`Select ${contact.name}`}
            isChecked={isSelected}
            tabIndex={-1}
            onPress={createPressHandler(key)}
          />
        )
      case 'name':
        return <NameButton contact={contact} onPress={createPressHandler(key)} />
      case 'tier':
        return <TierButton contact={contact} onPress={createPressHandler(key)} />
      case 'tags':
        return (
          <TagsButton
            contact={contact}
            tags={context.tags}
            maxPillCount={context.maxPillCount}
            hasAddIcon={isHovered || activeColumnKey !== undefined}
            onPress={createPressHandler(key)}
          />
        )
    }
  }

  function renderCell(column: Column) {
    const { key } = column
    const cell = { rowIndex, column, isActive: key === activeColumnKey }
    switch (key) {
      case 'lastTouch':
        return (
          <TextCell key={key} {...cell} text={formatLastTouch(contact, today, context.timezone)} />
        )
      case 'dueDate': {
        const color = isContactDue(contact, today) ? 'accentText' : undefined
        return <TextCell key={key} {...cell} text={formatNextDue(contact, today)} color={color} />
      }
      case 'company':
        return <TextCell key={key} {...cell} text={contact.company} color="textPrimary" />
      case 'title':
        return <TextCell key={key} {...cell} text={contact.title} />
      case 'location':
        return <TextCell key={key} {...cell} text={formatShortLocation(contact)} />
      default:
        return (
          <ControlCell key={key} {...cell} ref={cell.isActive ? context.activeCellRef : undefined}>
            {renderControl(key)}
          </ControlCell>
        )
    }
  }

  return (
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      aria-selected={isSelected}
      // The header is row 1.
      {...pickWebProps({ 'aria-rowindex': rowIndex + 2, 'aria-current': isOpen || undefined })}
      onPress={createPressHandler('name')}
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={[
        styles.row,
        {
          top: rowIndex * rowHeight,
          height: rowHeight,
          backgroundColor: getBackgroundColor(),
          borderColor: theme.colors.outline,
        },
      ]}
    >
      {context.columns.map(renderCell)}
    </Pressable>
  )
}, arePropsEqual)

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    borderBottomWidth: 1,
    // Otherwise a shift-click selects the text between two rows.
    userSelect: 'none',
  },
})
