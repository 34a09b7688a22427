import { act, renderHook } from '@testing-library/react-native'
import type { TextInputKeyPressEvent, TextInputSubmitEditingEvent } from 'react-native'

import { useSearchSelection } from './useSearchSelection'

type Search = { searchText: string; results: string[] | undefined; isStale?: boolean }

function renderSelection(initialProps: Search) {
  const onPick = jest.fn()
  const { result, rerender } = renderHook(
    (search: Search) => useSearchSelection({ ...search, onPick, isEnabled: true }),
    { initialProps },
  )
  function pressEnter() {
    act(() => result.current.fieldProps.onSubmitEditing?.({} as TextInputSubmitEditingEvent))
  }
  function pressArrowDown() {
    const event = { nativeEvent: { key: 'ArrowDown' }, preventDefault() {} }
    act(() => result.current.fieldProps.onKeyPress?.(event as TextInputKeyPressEvent))
  }
  return { onPick, rerender, pressEnter, pressArrowDown }
}

it('picks the result that the arrow key selected', () => {
  const search = renderSelection({ searchText: 'adler', results: ['Ana', 'Hana'] })

  search.pressArrowDown()
  search.pressEnter()

  expect(search.onPick.mock.calls).toEqual([['Hana']])
})

it('selects the first result again when the text changes', () => {
  const search = renderSelection({ searchText: 'a', results: ['Ana', 'Hana'] })
  search.pressArrowDown()

  search.rerender({ searchText: 'an', results: ['Ana', 'Hana'] })
  search.pressEnter()

  expect(search.onPick.mock.calls).toEqual([['Ana']])
})

it('picks from the current results if Enter precedes them', () => {
  const search = renderSelection({ searchText: 'hana', results: ['Ana'], isStale: true })

  search.pressEnter()
  search.rerender({ searchText: 'hana', results: ['Hana'] })

  expect(search.onPick.mock.calls).toEqual([['Hana']])
})

it('picks nothing if the text changes between Enter and the results', () => {
  const search = renderSelection({ searchText: 'hana', results: undefined })

  search.pressEnter()
  search.rerender({ searchText: 'hanna', results: ['Hanna'] })

  expect(search.onPick).not.toHaveBeenCalled()
})

it('picks nothing if the awaited results are empty', () => {
  const search = renderSelection({ searchText: 'zzz', results: ['Ana'], isStale: true })

  search.pressEnter()
  search.rerender({ searchText: 'zzz', results: [] })

  expect(search.onPick).not.toHaveBeenCalled()
})
