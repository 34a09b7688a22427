import { useScrollToTop } from '@react-navigation/native'
import { type RefObject, useEffect, useRef } from 'react'
import { type ScrollView, type ScrollViewProps, useWindowDimensions } from 'react-native'

import { useKeyedState } from '@/hooks/shared/useKeyedState'
import { useStableCallback } from '@/hooks/shared/useStableCallback'

import { getRowHeight } from './columns'

export type TableViewport = {
  rowHeight: number
  firstRowIndex: number
  /** An upper bound, from the window's height. */
  visibleRowCount: number
  /** The number of whole rows below the header. */
  countPageRows: () => number
  revealRow: (rowIndex: number) => void
  scrollToTop: () => void
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'onLayout'>
}

/** Tracks which rows are on screen. It returns to the top when `criteriaKey` changes. */
export function useTableViewport(
  scrollRef: RefObject<ScrollView | null>,
  criteriaKey: string,
): TableViewport {
  const { height, fontScale } = useWindowDimensions()
  const rowHeight = getRowHeight(fontScale)
  const [firstRowIndex, setFirstRowIndex] = useKeyedState(criteriaKey, 0)
  const bodyRef = useRef({ top: 0, height })
  useScrollToTop(scrollRef)

  function scrollTo(top: number) {
    // Scrolling forces a layout, which would delay every search keystroke.
    if (top === bodyRef.current.top) return
    bodyRef.current.top = top
    setFirstRowIndex(Math.floor(top / rowHeight))
    scrollRef.current?.scrollTo({ y: top, animated: false })
  }

  function revealRow(rowIndex: number) {
    const body = bodyRef.current
    const rowTop = rowIndex * rowHeight
    scrollTo(Math.min(rowTop, Math.max(body.top, rowTop + rowHeight - body.height)))
  }

  const scrollToTop = useStableCallback(() => scrollTo(0))
  useEffect(scrollToTop, [criteriaKey, scrollToTop])

  return {
    rowHeight,
    firstRowIndex,
    visibleRowCount: Math.ceil(height / rowHeight),
    countPageRows: () => Math.floor(bodyRef.current.height / rowHeight),
    revealRow,
    scrollToTop,
    scrollProps: {
      onScroll({ nativeEvent }) {
        bodyRef.current.top = Math.max(0, nativeEvent.contentOffset.y)
        setFirstRowIndex(Math.floor(bodyRef.current.top / rowHeight))
      },
      onLayout({ nativeEvent }) {
        bodyRef.current.height = nativeEvent.layout.height - rowHeight
      },
    },
  }
}
