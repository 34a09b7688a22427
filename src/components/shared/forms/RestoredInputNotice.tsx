import PenLine from 'lucide-react-native/icons/pen-line'

import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import type { UnsavedInputControls } from '@/hooks/forms/useUnsavedInput'
import { DISCARD_CONFIRMATION } from '@/hooks/navigation/useDiscardGuard'
import { useConfirm } from '@/hooks/shared/useConfirm'

/** Explains why a form opened with input already in it. */
export function RestoredInputNotice({ input }: { input: UnsavedInputControls }) {
  const confirm = useConfirm()
  if (!input.isRestored) return null

  async function confirmRevert() {
    if (await confirm(DISCARD_CONFIRMATION)) input.revert()
  }

  return (
    <Notice
      icon={PenLine}
      text="We kept what you typed."
      action={<Button label="Start over" variant="text" onPress={confirmRevert} />}
    />
  )
}
