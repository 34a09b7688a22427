import { useMutation } from '@tanstack/react-query'

import { FileErrorNotice } from '@/components/briefcase/FileErrorNotice'
import { formatTypeAndSize, getFileType } from '@/components/briefcase/fileTypes'
import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import type { BriefcaseItem } from '@/services/briefcase/briefcaseFiles'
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

  const recordShare = useMutation({
    mutationFn: () => logTouch(account, { contactId, channel: 'other', sharedFileName: item.name }),
    onSuccess({ undo }) {
      onDone()
      showUndo(`Added to ${firstName}'s timeline`, undo)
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
