import { useState } from 'react'

export type SheetControl = { isVisible: boolean; onClose: () => void }

type SheetSelection<Selection> = {
  /** Undefined until the first `open`. It outlasts the sheet, which keeps its content as it closes. */
  selection: Selection | undefined
  open: (selection: Selection) => void
  control: SheetControl
}

/** The state of a sheet that shows one of several things. */
export function useSheetSelection<Selection>(): SheetSelection<Selection> {
  const [selection, setSelection] = useState<Selection>()
  const [isVisible, setIsVisible] = useState(false)
  return {
    selection,
    open(nextSelection) {
      setSelection(nextSelection)
      setIsVisible(true)
    },
    control: { isVisible, onClose: () => setIsVisible(false) },
  }
}
