import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { FileErrorNotice } from '@/components/briefcase/FileErrorNotice'
import { formatTypeAndSize, getFileType } from '@/components/briefcase/fileTypes'
import { OpenFollowUpsField } from '@/components/followUps/OpenFollowUpsField'
import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import type { BriefcaseItem } from '@/services/briefcase/briefcaseFiles'
import { appendCompletedCount, listCompletionChanges } from '@/services/contacts/followUps'
import { logTouch } from '@/services/contacts/touches'
import { getErrorMessage } from '@/utils/getErrorMessage'

type SharedFilePromptProps = {
  contactId: string
  firstName: string
  item: BriefcaseItem
  isDownloaded: boolean
  onDone: () => void
}

/** Asks, because a share sheet does not report whether the file was sent, or to whom. */
export function SharedFilePrompt(props: SharedFilePromptProps) {
  const { contactId, firstName, item, isDownloaded, onDone } = props
  const account = useAccount()
  const { showUndo } = useSnackbar()
  const { icon, color } = getFileType(item)
  const [completedIds, setCompletedIds] = useState<string[]>([])

  const recordShare = useMutation({
    async mutationFn() {
      const completions = await listCompletionChanges(account, [contactId], completedIds)
      const touch = { contactId, channel: 'other', sharedFileName: item.name } as const
      return {
        ...(await logTouch(account, touch, completions)),
        completedCount: completions.length,
      }
    },
    onSuccess({ undo, completedCount }) {
      onDone()
      showUndo(appendCompletedCount(`Added to ${firstName}'s timeline`, completedCount), undo)
    },
  })

  return (
    <>
      <RowGroup>
        <ListRow
          title={item.name}
          subtitle={isDownloaded ? 'In your downloads, ready to attach' : formatTypeAndSize(item)}
          numberOfLines={2}
          leading={<IconTile icon={icon} color={color} />}
        />
      </RowGroup>
      <AppText variant="subheading" aria-live="polite">
        {`Did you send it to ${firstName}?`}
      </AppText>
      <OpenFollowUpsField
        contactIds={[contactId]}
        checkedIds={completedIds}
        onChange={setCompletedIds}
      />
      <FileErrorNotice
        message={recordShare.error && getErrorMessage(recordShare.error)}
        onDismiss={recordShare.reset}
      />
      <Button
        label="Yes, add to timeline"
        hasArrow
        isLoading={recordShare.isPending || recordShare.isSuccess}
        onPress={recordShare.mutate}
      />
      <Button label="Not yet" variant="quiet" onPress={onDone} />
    </>
  )
}
