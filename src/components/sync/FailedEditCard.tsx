import { useState } from 'react'

import { AppText } from '@/components/shared/content/AppText'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import {
  canRestore,
  canRestoreUnchanged,
  discardFailedEdits,
  type FailedEdit,
  restoreFailedEdits,
} from '@/services/sync/unsentChanges'
import { describeFailedEdit } from '@/services/unsentChanges/describeChange'
import { canMoveEdit, moveFailedEdit } from '@/services/unsentChanges/moveToContact'
import { formatCount } from '@/utils/text'

import { ChangeCard } from './ChangeCard'
import { CorrectionSheet } from './CorrectionSheet'
import { MOVE_LABEL, MoveToContactSheet } from './MoveToContactSheet'

export function FailedEditCard({ failure }: { failure: FailedEdit }) {
  const { edit, dependentEdits, dependentUploads, isContactMissing } = failure
  const account = useAccount()
  const { showError } = useSnackbar()
  const description = describeFailedEdit(failure, { today: useToday(), timezone: useTimezone() })
  const [openSheet, setOpenSheet] = useState<'correction' | 'move' | null>(null)
  const closeSheet = () => setOpenSheet(null)
  const isEditable =
    !isContactMissing && canRestore(edit) && description.values.some(({ input }) => input)
  const relatedCount =
    dependentEdits.filter(({ recordId }) => recordId !== edit.recordId).length +
    dependentUploads.length

  async function discardChange() {
    await discardFailedEdits(account, [failure])
    account.unsavedInputs.remove({ formName: 'correction', recordId: edit.editId })
  }

  return (
    <>
      <ChangeCard
        description={description}
        actions={[
          canRestoreUnchanged(failure) && {
            label: 'Restore',
            onPress: () => restoreFailedEdits(account, [failure]).catch(showError),
          },
          isEditable && { label: 'Edit', onPress: () => setOpenSheet('correction') },
          isContactMissing &&
            canMoveEdit(failure) && { label: MOVE_LABEL, onPress: () => setOpenSheet('move') },
        ]}
        onDiscard={discardChange}
      >
        {relatedCount > 0 && (
          <AppText variant="secondary">With {formatCount(relatedCount, 'related change')}</AppText>
        )}
      </ChangeCard>
      <CorrectionSheet
        failure={failure}
        description={description}
        isVisible={openSheet === 'correction'}
        onClose={closeSheet}
      />
      <MoveToContactSheet
        isVisible={openSheet === 'move'}
        onMove={(contact) => moveFailedEdit(account, failure, contact)}
        onClose={closeSheet}
      />
    </>
  )
}
