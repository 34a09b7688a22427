import { useScrollToTop } from '@react-navigation/native'
import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useRef } from 'react'

/** A ref for a tab's list, which scrolls to the top when the selected tab is pressed again. */
export function useTabListRef<Item>(): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null)
  useScrollToTop(listRef)
  return listRef
}
