import { useState } from 'react'
import { Platform } from 'react-native'

type SheetTransition = {
  /** The `key` of the sheet. A new one removes the sheet without its closing animation. */
  sheetKey: number
  /** Closes the sheet, then runs an action that may open another. */
  closeAndRun: (action: () => void) => void
}

export function useSheetTransition(onClose: () => void): SheetTransition {
  const [sheetKey, setSheetKey] = useState(0)

  function closeAndRun(action: () => void) {
    onClose()
    setSheetKey(sheetKey + 1)
    // A browser dialog restores focus as it unmounts, which would take it from the next dialog.
    if (Platform.OS === 'web') setTimeout(action)
    else action()
  }

  return { sheetKey, closeAndRun }
}
