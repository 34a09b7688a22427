import { FlashList } from '@shopify/flash-list'
import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'

import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { RowGroupItem } from '@/components/shared/content/RowGroup'
import { SearchResultRow } from '@/components/shared/content/SearchResultRow'
import { SearchField } from '@/components/shared/fields/SearchField'
import { Sheet, type SheetProps } from '@/components/shared/overlays/Sheet'
import { useSearchSelection } from '@/hooks/shared/useSearchSelection'
import { type Choice, searchChoices } from '@/services/settings/regionChoices'

type ChoiceListProps = {
  searchLabel: string
  choices: Choice[]
  value: string
  onSelect: (value: string) => void
}

type ChoiceSheetProps = Pick<SheetProps, 'isVisible' | 'title' | 'subtitle' | 'onClose'> &
  ChoiceListProps

function ChoiceList({ searchLabel, choices, value, onSelect }: ChoiceListProps) {
  const [searchText, setSearchText] = useState('')
  const matches = searchChoices(choices, searchText)
  const rows = [
    ...matches.filter((choice) => choice.value === value),
    ...matches.filter((choice) => choice.value !== value),
  ]
  const { selectedIndex, fieldProps } = useSearchSelection({
    searchText,
    results: rows,
    onPick: (choice) => onSelect(choice.value),
  })
  return (
    <>
      <SearchField
        {...fieldProps}
        label={searchLabel}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlashList
        data={rows}
        extraData={selectedIndex}
        keyExtractor={(choice) => choice.value}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <AppText color="textSecondary">Nothing matches. Check the spelling, in English.</AppText>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
            <SearchResultRow
              title={item.label}
              subtitle={item.description}
              accessibilityLabel={`${item.label}, ${item.description}${item.value === value ? ', current' : ''}`}
              trailing={item.value === value && <Icon icon={Check} color="success" />}
              isSelected={index === selectedIndex}
              onPress={() => onSelect(item.value)}
            />
          </RowGroupItem>
        )}
      />
    </>
  )
}

/** Chooses one value from a long, searchable list that starts with the current one. */
export function ChoiceSheet({
  isVisible,
  title,
  subtitle,
  onClose,
  ...listProps
}: ChoiceSheetProps) {
  function selectValue(value: string) {
    onClose()
    listProps.onSelect(value)
  }
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      subtitle={subtitle}
      isScrollable={false}
      onClose={onClose}
    >
      <ChoiceList {...listProps} onSelect={selectValue} />
    </Sheet>
  )
}
