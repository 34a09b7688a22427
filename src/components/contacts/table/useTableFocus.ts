import { type KeyboardEvent, type RefObject, useEffect, useRef } from 'react'
import { Platform, type ScrollView, type View } from 'react-native'

import type { ContactsViewProps } from '@/components/contacts/list/contactsViewProps'

type TableFocus = {
  /** For the view that contains the table, the side panel and the bulk actions. */
  handleKeyDown: (event: KeyboardEvent) => void
  bulkActionsRef: RefObject<(View & Partial<Pick<Element, 'querySelector'>>) | null>
}

export function focusGrid(scrollRef: RefObject<ScrollView | null>): void {
  scrollRef.current?.getNativeScrollRef()?.focus()
}

/** Moves the keyboard focus between the table, the side panel and the bulk actions. */
export function useTableFocus(
  scrollRef: RefObject<ScrollView | null>,
  { selection, openContactId, onCloseContact }: ContactsViewProps,
): TableFocus {
  const bulkActionsRef: TableFocus['bulkActionsRef'] = useRef(null)
  const hasSelection = Boolean(selection.selectedIds?.size)

  useEffect(() => {
    if (Platform.OS !== 'web' || (!hasSelection && !openContactId)) return
    // The bulk actions or the panel may be removed together with the focused button.
    return () => {
      if (document.activeElement === document.body) focusGrid(scrollRef)
    }
  }, [hasSelection, openContactId, scrollRef])

  function handleKeyDown(event: KeyboardEvent) {
    const target = event.target as Element
    // React also delivers the events of a dialog, which is elsewhere in the DOM.
    if (event.defaultPrevented || !event.currentTarget.contains(target)) return
    if (event.key === 'Escape' && openContactId) onCloseContact()
    // Otherwise every column header and the whole side panel would come first.
    if (event.key === 'Tab' && !event.shiftKey && hasSelection && target.matches('[role="grid"]')) {
      event.preventDefault()
      bulkActionsRef.current?.querySelector?.<HTMLElement>('button')?.focus()
    }
  }

  return { handleKeyDown, bulkActionsRef }
}
