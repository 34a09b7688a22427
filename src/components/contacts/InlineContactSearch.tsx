import { useState } from 'react'

import { AppText } from '@/components/shared/content/AppText'
import { SearchField } from '@/components/shared/fields/SearchField'
import { useContactSearch } from '@/hooks/contacts/useContactSearch'
import { useSearchSelection } from '@/hooks/shared/useSearchSelection'
import type { ContactSummary } from '@/services/contacts/listContacts'

import { ContactResults } from './ContactResults'

const MAX_RESULT_COUNT = 4

type InlineContactSearchProps = {
  label: string
  excludedIds: string[]
  onPick: (contact: ContactSummary) => void
}

/** Inline, because a phone cannot show a second sheet above the one that holds the field. */
export function InlineContactSearch({ label, excludedIds, onPick }: InlineContactSearchProps) {
  const [searchText, setSearchText] = useState('')
  const { data, isPlaceholderData } = useContactSearch(
    { searchText },
    MAX_RESULT_COUNT + excludedIds.length,
  )
  const results = data?.filter(({ id }) => !excludedIds.includes(id)).slice(0, MAX_RESULT_COUNT)
  const { selectedIndex, fieldProps } = useSearchSelection({
    searchText,
    results: searchText === '' ? [] : results,
    isStale: isPlaceholderData,
    onPick,
  })
  return (
    <>
      <SearchField
        {...fieldProps}
        label={label}
        autoFocus
        value={searchText}
        onChangeText={setSearchText}
      />
      {results?.length === 0 && (
        <AppText variant="secondary" role="status">
          Nobody else matches.
        </AppText>
      )}
      {searchText !== '' && results && results.length > 0 && (
        <ContactResults contacts={results} selectedIndex={selectedIndex} onPick={onPick} />
      )}
    </>
  )
}
