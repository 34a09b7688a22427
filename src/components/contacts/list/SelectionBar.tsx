import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { MergeSheet } from '@/components/duplicates/MergeSheet'
import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { AppText } from '@/components/shared/content/AppText'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { useConfirmContactDeletion } from '@/hooks/contacts/useConfirmContactDeletion'
import { useSelectAllContacts } from '@/hooks/contacts/useSelectAllContacts'
import { useSelectionStatus } from '@/hooks/contacts/useSelectionStatus'
import { useAccount } from '@/hooks/session/useAccount'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import {
  addTagToContacts,
  removeTagFromContacts,
  setContactsArchived,
  setContactTier,
} from '@/services/contacts/bulkEdits'
import type { ContactCriteria } from '@/services/contacts/listContacts'
import { eraseContacts } from '@/services/erasure/eraseContacts'
import type { WriteResult } from '@/services/sync/recordWriter'
import { TIER_LABELS } from '@/utils/contacts/cadence'
import { formatCount, formatNumber } from '@/utils/text'

import { BulkTagSheet } from './BulkTagSheet'
import { TierSheet } from './TierSheet'

type SelectionBarProps = {
  selectedIds: ReadonlySet<string>
  criteria: ContactCriteria
  /** Puts the actions beside the count instead of below it. */
  isSingleLine?: boolean
  /** Null leaves selection mode. */
  onChange: (ids: ReadonlySet<string> | null) => void
}

type BulkEdit = { write: () => Promise<WriteResult | void>; message: string }

export function SelectionBar({ selectedIds, criteria, isSingleLine, onChange }: SelectionBarProps) {
  const account = useAccount()
  const { isCompact } = useBreakpoint()
  const selectAll = useSelectAllContacts(criteria, onChange)
  const confirmDeletion = useConfirmContactDeletion()
  const { showSnackbar, showUndo, showError } = useSnackbar()
  const [openSheet, setOpenSheet] = useState<'tier' | 'tag' | null>(null)
  // Not derived from the selection, which loses a contact to the merge before the sheet closes.
  const [mergedIds, setMergedIds] = useState<readonly [string, string] | null>(null)
  const contactIds = [...selectedIds]
  const { hiddenCount, isAllArchived } = useSelectionStatus(selectedIds, criteria, onChange)
  const [firstId, secondId, thirdId] = contactIds
  const pairIds = firstId && secondId && !thirdId ? ([firstId, secondId] as const) : null
  const countText = formatCount(contactIds.length, 'contact')
  const hiddenText =
    hiddenCount > 0 && `${formatNumber(hiddenCount)} hidden by your search or filters`
  const description = hiddenText ? `${countText} (${hiddenText})` : countText
  const edit = useMutation({
    mutationFn: ({ write }: BulkEdit) => write(),
    onMutate: () => setOpenSheet(null),
    onError: showError,
    onSuccess(result, { message }) {
      if (result) showUndo(message, result.undo)
      else showSnackbar(message)
      onChange(null)
    },
  })
  const buttonProps = {
    variant: 'secondary',
    isDisabled: contactIds.length === 0 || edit.isPending,
  } as const

  function toggleArchived() {
    edit.mutate({
      write: () => setContactsArchived(account, contactIds, !isAllArchived),
      message: `${countText} ${isAllArchived ? 'unarchived' : 'archived'}`,
    })
  }

  async function deleteSelection() {
    if (!(await confirmDeletion(description))) return
    edit.mutate({
      write: () => eraseContacts(account, contactIds),
      message: `${countText} deleted`,
    })
  }

  const hiddenNotice = hiddenText && (
    <AppText variant="secondary" color="accentText" role="status">
      {hiddenText}
    </AppText>
  )
  const actionButtons = (
    <ButtonRow>
      <Button {...buttonProps} label="Set tier" onPress={() => setOpenSheet('tier')} />
      <Button {...buttonProps} label="Set tag" onPress={() => setOpenSheet('tag')} />
      <Button
        {...buttonProps}
        label={isAllArchived ? 'Unarchive' : 'Archive'}
        onPress={toggleArchived}
      />
      <Button {...buttonProps} label="Delete" onPress={deleteSelection} />
    </ButtonRow>
  )

  return (
    <>
      <StackHeader
        title={edit.isPending ? 'Saving…' : formatCount(contactIds.length, 'selected', 'selected')}
        isDismissible
        onBack={() => onChange(null)}
        actions={
          <>
            {isSingleLine && hiddenNotice}
            {pairIds && (
              <Button label="Merge" variant="text" onPress={() => setMergedIds(pairIds)} />
            )}
            <Button
              label={pairIds && isCompact ? 'All' : 'Select all'}
              accessibilityLabel="Select all"
              variant="text"
              onPress={selectAll}
            />
            {isSingleLine && actionButtons}
          </>
        }
      />
      {!isSingleLine && actionButtons}
      {!isSingleLine && hiddenNotice}
      {mergedIds && (
        <MergeSheet
          contactIds={mergedIds}
          onClose={() => setMergedIds(null)}
          onMerged={() => onChange(null)}
        />
      )}
      <TierSheet
        isVisible={openSheet === 'tier'}
        subtitle={description}
        onClose={() => setOpenSheet(null)}
        onSelect={(tier) =>
          edit.mutate({
            write: () => setContactTier(account, contactIds, tier),
            message: `${countText} moved to ${TIER_LABELS[tier]}`,
          })
        }
      />
      <BulkTagSheet
        isVisible={openSheet === 'tag'}
        subtitle={description}
        onClose={() => setOpenSheet(null)}
        onAdd={({ id, name }) =>
          edit.mutate({
            write: () => addTagToContacts(account, contactIds, id),
            message: `${name} added to ${countText}`,
          })
        }
        onRemove={({ id, name }) =>
          edit.mutate({
            write: () => removeTagFromContacts(account, contactIds, id),
            message: `${name} removed from ${countText}`,
          })
        }
      />
    </>
  )
}
