import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { AppText } from '@/components/shared/content/AppText'
import { Section } from '@/components/shared/content/Section'
import { useAccount } from '@/hooks/session/useAccount'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import {
  canRestoreUnchanged,
  discardFailedEdits,
  restoreFailedEdits,
  type UnsentChanges,
} from '@/services/sync/unsentChanges'
import { formatCount } from '@/utils/text'

import { PERMANENT_DISCARD_CONFIRMATION } from './ChangeCard'
import { FailedEditCard } from './FailedEditCard'
import { FailedUploadCard } from './FailedUploadCard'

const LISTED_EDIT_COUNT = 30

export function FailedChangesSection({ changes }: { changes: UnsentChanges }) {
  const { failedEdits, failedUploads } = changes
  const account = useAccount()
  const confirm = useConfirm()
  const { showError } = useSnackbar()
  const restorableEdits = failedEdits.filter(canRestoreUnchanged)
  const unlistedCount = failedEdits.length - LISTED_EDIT_COUNT

  async function confirmDiscardAll(): Promise<void> {
    const title = `Discard ${formatCount(failedEdits.length, 'change')}?`
    if (await confirm({ ...PERMANENT_DISCARD_CONFIRMATION, title })) {
      await discardFailedEdits(account, failedEdits).catch(showError)
    }
  }

  return (
    <Section label="Needs your decision">
      {failedUploads.map((upload) => (
        <FailedUploadCard key={upload.id} upload={upload} />
      ))}
      {failedEdits.slice(0, LISTED_EDIT_COUNT).map((failure) => (
        <FailedEditCard key={failure.edit.editId} failure={failure} />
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
          <Button label="Discard all" variant="quiet" onPress={confirmDiscardAll} />
        </ButtonRow>
      )}
    </Section>
  )
}
