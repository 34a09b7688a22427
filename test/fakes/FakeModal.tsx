import { createElement, useEffect, useEffectEvent } from 'react'
import type { ModalProps } from 'react-native'

export const modalWindow = { isFocusable: false }

/** Like ReactModalHostView.kt: the window becomes focusable after mounting, then `onShow` fires. */
export function FakeModal(props: ModalProps) {
  const emitShowEvent = useEffectEvent(() => props.onShow?.({} as never))

  useEffect(() => {
    modalWindow.isFocusable = true
    emitShowEvent()
    return () => {
      modalWindow.isFocusable = false
    }
  }, [])

  return createElement('Modal', props)
}
