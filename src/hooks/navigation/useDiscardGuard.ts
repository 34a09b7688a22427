import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'

import { useRestoreAddress } from '@/hooks/navigation/useRestoreAddress'
import { useUnloadGuard } from '@/hooks/navigation/useUnloadGuard'
import { type ConfirmOptions, useConfirm } from '@/hooks/shared/useConfirm'

export const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Discard changes?',
  message: "What you've entered here will be lost.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
}

type DiscardGuardOptions = Partial<ConfirmOptions> & {
  /** Called when the user confirms, before the screen is left. */
  onDiscard?: () => void
}

/**
 * Asks before the screen is left while `hasChanges` is true.
 * Call `allowLeaving` after a successful save, before navigating away.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  { onDiscard, ...confirmation }: DiscardGuardOptions = {},
): { allowLeaving: () => void } {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const restoreAddress = useRestoreAddress()
  const isLeavingAllowed = useRef(false)

  useUnloadGuard(() => hasChanges && !isLeavingAllowed.current)
  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      if (!(await confirm({ ...DISCARD_CONFIRMATION, ...confirmation }))) return restoreAddress()
      onDiscard?.()
    }
    navigation.dispatch(data.action)
  })

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true
    },
  }
}
