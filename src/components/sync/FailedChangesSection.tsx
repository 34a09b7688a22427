import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { AppText } from '@/components/shared/content/AppText'
import { Section } from '@/components/shared/content/Section'
import { useAccount } from '@/hooks/session/useAccount'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { describeEdit, describeUpload } from '@/services/sync/describeChange'
import {
  canRestore,
  discardFailedEdits,
  restoreFailedEdits,
  type UnsentChanges,
} from '@/services/sync/unsentChanges'
import { formatCount } from '@/utils/text'

import { FailedChangeCard } from './FailedChangeCard'

const LISTED_EDIT_COUNT = 30

export function FailedChangesSection({ changes }: { changes: UnsentChanges }) {
  const { failedEdits, failedUploads, contactNames } = changes
  const account = useAccount()
  const confirm = useConfirm()
  const { showError } = useSnackbar()
  const restorableEdits = failedEdits.filter(({ edit }) => canRestore(edit))
  const unlistedCount = failedEdits.length - LISTED_EDIT_COUNT

  async function confirmDiscard(title: string, discard: () => Promise<void>): Promise<void> {
    const message = "You can't bring it back afterwards."
    if (await confirm({ title, message, confirmLabel: 'Discard', isDestructive: true })) {
      await discard().catch(showError)
    }
  }

  return (
    <Section label="Needs your decision">
      {failedUploads.map((upload) => (
        <FailedChangeCard
          key={upload.id}
          description={describeUpload(upload, contactNames)}
          restoreLabel="Retry"
          onRestore={
            canRestore(upload) ? () => account.uploads.retry(upload.id).catch(showError) : undefined
          }
          onDiscard={() =>
            confirmDiscard('Discard this upload?', () => account.uploads.discard(upload.id))
          }
        />
      ))}
      {failedEdits.slice(0, LISTED_EDIT_COUNT).map((failure) => (
        <FailedChangeCard
          key={failure.edit.editId}
          description={describeEdit(failure.edit, contactNames)}
          dependentCount={failure.dependentEdits.length + failure.dependentUploads.length}
          restoreLabel="Restore"
          onRestore={
            canRestore(failure.edit)
              ? () => restoreFailedEdits(account, [failure]).catch(showError)
              : undefined
          }
          onDiscard={() =>
            confirmDiscard('Discard this change?', () => discardFailedEdits(account, [failure]))
          }
        />
      ))}
      {unlistedCount > 0 && (
        <AppText variant="secondary">And {formatCount(unlistedCount, 'more change')}.</AppText>
      )}
      {failedEdits.length > 1 && (
        <ButtonRow>
          {restorableEdits.length > 1 && (
            <Button
              label="Restore all"
              variant="text"
              onPress={() => restoreFailedEdits(account, restorableEdits).catch(showError)}
            />
          )}
          <Button
            label="Discard all"
            variant="quiet"
            onPress={() =>
              confirmDiscard(`Discard ${formatCount(failedEdits.length, 'change')}?`, () =>
                discardFailedEdits(account, failedEdits),
              )
            }
          />
        </ButtonRow>
      )}
    </Section>
  )
}
