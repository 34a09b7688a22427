import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { Platform, type TextInputKeyPressEvent, type TextInputProps } from 'react-native'

const SELECTION_OFFSETS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 }

/** For a list that does not scroll to the selection: this many results are on screen. */
export const VISIBLE_RESULT_COUNT = 5

type SearchSelectionOptions<Result> = {
  searchText: string
  /** Undefined while the first results load. */
  results: readonly Result[] | undefined
  /** True while `results` still belong to an earlier `searchText`. */
  isStale?: boolean
  onPick: (result: Result) => void
  /** False by default on a phone, where the return key closes the keyboard to show the results. */
  isEnabled?: boolean
}

type SearchSelection = {
  selectedIndex: number | undefined
  /** For the SearchField. */
  fieldProps: TextInputProps
}

/**
 * Moves a selection through search results with the arrow keys, and picks it with Enter.
 * An Enter that precedes the results of `searchText` takes effect when they arrive.
 */
export function useSearchSelection<Result>({
  searchText,
  results,
  isStale = false,
  onPick,
  isEnabled = Platform.OS === 'web',
}: SearchSelectionOptions<Result>): SearchSelection {
  const [selection, setSelection] = useState({ searchText, index: 0 })
  if (selection.searchText !== searchText) setSelection({ searchText, index: 0 })
  const submittedText = useRef<string>(null)
  const isLoading = isStale || !results
  const lastIndex = Math.max((results?.length ?? 0) - 1, 0)
  const selectedIndex = Math.min(selection.index, lastIndex)

  function pickSelection() {
    const result = results?.[selectedIndex]
    if (result !== undefined) onPick(result)
  }

  function moveSelection(event: TextInputKeyPressEvent) {
    const offset = SELECTION_OFFSETS[event.nativeEvent.key]
    // An input method uses the arrow keys to choose among its candidates.
    const isComposing = 'isComposing' in event.nativeEvent && event.nativeEvent.isComposing
    if (!offset || isComposing) return
    event.preventDefault()
    setSelection({ searchText, index: Math.max(selectedIndex + offset, 0) })
  }

  function submitSearch() {
    if (isLoading) submittedText.current = searchText
    else pickSelection()
  }

  const pickDeferredSelection = useEffectEvent(pickSelection)
  useEffect(() => {
    if (submittedText.current !== searchText) submittedText.current = null
    if (isLoading || submittedText.current === null) return
    submittedText.current = null
    pickDeferredSelection()
  }, [isLoading, searchText])

  if (!isEnabled) return { selectedIndex: undefined, fieldProps: {} }
  return {
    selectedIndex,
    fieldProps: {
      submitBehavior: 'submit',
      // react-native-web does not read `submitBehavior`.
      blurOnSubmit: false,
      onKeyPress: moveSelection,
      onSubmitEditing: submitSearch,
    },
  }
}
