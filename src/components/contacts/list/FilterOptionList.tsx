import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { CheckMark } from '@/components/shared/content/CheckMark'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { SearchField } from '@/components/shared/fields/SearchField'
import { spacing } from '@/constants/theme'
import { useSearchSelection } from '@/hooks/shared/useSearchSelection'
import { useTheme } from '@/hooks/shared/useTheme'
import { filterByText } from '@/services/search/searchText'
import { resolveTone } from '@/utils/colors'
import { formatNumber } from '@/utils/text'
import { toggleValue } from '@/utils/toggleValue'

export type FilterOptionListProps<Value> = {
  options: readonly { value: Value; label: string; count?: number }[]
  values: Value[]
  onChange: (values: Value[]) => void
}

const MIN_SEARCHABLE_OPTION_COUNT = 9
const MAX_VISIBLE_OPTION_COUNT = 40

/** A long list gets a search field, and shows only its first options and the chosen ones. */
export function FilterOptionList<Value extends string>(props: FilterOptionListProps<Value>) {
  const { options, values, onChange } = props
  const [searchText, setSearchText] = useState('')
  const matches = filterByText(options, searchText, (option) => option.label)
  const visibleOptions = matches.filter(
    ({ value }, index) => index < MAX_VISIBLE_OPTION_COUNT || values.includes(value),
  )
  const hiddenCount = matches.length - visibleOptions.length
  const search = useSearchSelection({
    searchText,
    results: searchText ? visibleOptions : [],
    onPick: ({ value }) => onChange(toggleValue(values, value)),
  })
  const cursorIndex = searchText ? search.selectedIndex : undefined
  const cursorStyle = { backgroundColor: resolveTone(useTheme(), 'primary').background }

  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField
          {...search.fieldProps}
          label="Search this list"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.length === 0 ? (
        <AppText color="textSecondary" role="status">{`Nothing matches "${searchText}".`}</AppText>
      ) : (
        <RowGroup>
          {visibleOptions.map(({ value, label, count }, index) => (
            <Touchable
              key={value}
              role="checkbox"
              aria-label={label}
              aria-checked={values.includes(value)}
              onPress={() => onChange(toggleValue(values, value))}
              style={[styles.option, index === cursorIndex && cursorStyle]}
            >
              <AppText variant="row" style={styles.label}>
                {label}
              </AppText>
              {count !== undefined && <AppText variant="secondary">{formatNumber(count)}</AppText>}
              <CheckMark isChecked={values.includes(value)} />
            </Touchable>
          ))}
        </RowGroup>
      )}
      {hiddenCount > 0 && (
        <AppText variant="secondary">{`Search to find ${formatNumber(hiddenCount)} more.`}</AppText>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  label: { flex: 1 },
})
