import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { readRecord } from '@/services/sync/recordRows'
import { createWin, toMoneyFields, type WinFormValues } from '@/services/wins/wins'
import { getFirstName } from '@/utils/text'

import { useThankReferrer } from './useThankReferrer'

type LogWin = (contactId: string, values: WinFormValues, isReferrerSet: boolean) => Promise<void>

/** Saves a new win, then offers to thank the contact's referrer, or else Undo. */
export function useLogWin(): LogWin {
  const account = useAccount()
  const { playSuccessHaptic } = useServices()
  const { showSnackbar, showUndo } = useSnackbar()
  const thankReferrer = useThankReferrer()

  return async (contactId, values, isReferrerSet) => {
    const { text, wonOn, amount, currency, referredByContactId: referrerId } = values
    const referrer = referrerId && (await readRecord(account.database, 'contacts', referrerId))
    const details = { text, wonOn, ...toMoneyFields(amount, currency) }
    const { undo } = await createWin(
      account,
      contactId,
      details,
      isReferrerSet ? referrerId : undefined,
    )
    playSuccessHaptic()
    if (!referrer) return showUndo('Win logged', undo)
    showSnackbar('Win logged', {
      label: `Thank ${getFirstName(referrer.name)}`,
      onPress: () => thankReferrer(referrer.id, contactId),
    })
  }
}
