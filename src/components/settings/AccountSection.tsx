import { useMutation } from '@tanstack/react-query'

import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { usePlan } from '@/hooks/billing/usePlan'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { countUnsentChanges } from '@/services/sync/unsentCounts'
import { formatCount, joinPresent } from '@/utils/text'

export function AccountSection() {
  const { session } = useServices()
  const { database, email, unsavedInputs } = useAccount()
  const plan = usePlan()
  const confirm = useConfirm()
  const { showError } = useSnackbar()
  const signOut = useMutation({ mutationFn: () => session.signOut(), onError: showError })
  const deletion = useMutation({ mutationFn: () => session.deleteAccount(), onError: showError })
  const isBusy = signOut.isPending || deletion.isPending

  async function confirmSignOut() {
    const { pendingCount, failedCount } = await countUnsentChanges(database)
    const unsentCount = pendingCount + failedCount + unsavedInputs.store.getState().inputs.length
    const isConfirmed = await confirm(
      unsentCount > 0
        ? {
            title: `${formatCount(unsentCount, "change hasn't", "changes haven't")} been sent`,
            message: 'Signing out clears this device, so anything unsent will be lost.',
            confirmLabel: 'Sign out anyway',
            cancelLabel: 'Stay signed in',
            isDestructive: true,
          }
        : {
            title: 'Sign out?',
            message: 'This device is cleared. Everything stays in your account.',
            confirmLabel: 'Yes, sign out',
          },
    )
    if (isConfirmed) signOut.mutate()
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: joinPresent(
        [
          `Every contact, note and file of ${email} is erased, on all devices. This can't be undone.`,
          plan === 'free' ? null : 'It does not cancel a subscription: do that in your app store.',
        ],
        ' ',
      ),
      confirmLabel: 'Delete everything',
      isDestructive: true,
    })
    if (isConfirmed) deletion.mutate()
  }

  return (
    <Section label="Account">
      <RowGroup>
        <ListRow
          title={signOut.isPending ? 'Signing out…' : 'Sign out'}
          isDisabled={isBusy}
          onPress={() => confirmSignOut().catch(showError)}
        />
        <ListRow
          title={deletion.isPending ? 'Deleting account…' : 'Delete account'}
          titleColor="error"
          isDisabled={isBusy}
          onPress={confirmDeletion}
        />
      </RowGroup>
    </Section>
  )
}
