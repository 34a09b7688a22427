import { useMutation } from '@tanstack/react-query'
import Plus from 'lucide-react-native/icons/plus'

import { EmptyBriefcase } from '@/components/briefcase/EmptyBriefcase'
import { FileErrorNotice } from '@/components/briefcase/FileErrorNotice'
import { FileRow } from '@/components/briefcase/FileRow'
import { SharedFilePrompt } from '@/components/briefcase/SharedFilePrompt'
import { Button } from '@/components/shared/buttons/Button'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { useAddBriefcaseFiles, useBriefcaseItems } from '@/hooks/briefcase/useBriefcase'
import { useBriefcaseTransfers } from '@/hooks/briefcase/useBriefcaseTransfers'
import { useRecord } from '@/hooks/data/useRecord'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { getFirstName } from '@/utils/text'

type ShareFileSheetProps = { contactId: string; isVisible: boolean; onClose: () => void }

/** Shares a briefcase file, then offers to record that on the contact's timeline. */
export function ShareFileSheet({ contactId, isVisible, onClose }: ShareFileSheetProps) {
  const firstName = getFirstName(useRecord('contacts', contactId).data?.name ?? 'them')
  const openCount = useOpenCount(isVisible)
  return (
    <Sheet
      isVisible={isVisible}
      title="Share a file"
      subtitle={`With ${firstName}`}
      onClose={onClose}
    >
      <ShareSteps key={openCount} contactId={contactId} firstName={firstName} onDone={onClose} />
    </Sheet>
  )
}

type ShareStepsProps = { contactId: string; firstName: string; onDone: () => void }

function ShareSteps(props: ShareStepsProps) {
  const { data: items, error, refetch } = useBriefcaseItems()
  const { pickAndAddFiles, errorMessage, dismissError } = useAddBriefcaseFiles()
  const transfers = useBriefcaseTransfers()
  const share = useMutation({ mutationFn: transfers.shareItem })

  if (share.isSuccess && share.data !== 'cancelled') {
    const isDownloaded = share.data === 'downloaded'
    return <SharedFilePrompt {...props} item={share.variables} isDownloaded={isDownloaded} />
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />
  if (!items) return <SkeletonRows rowCount={2} />

  return (
    <>
      <FileErrorNotice message={errorMessage} onDismiss={dismissError} />
      <FileErrorNotice
        message={share.error && getErrorMessage(share.error)}
        onDismiss={share.reset}
      />
      {items.length === 0 ? (
        <EmptyBriefcase onAdd={pickAndAddFiles} />
      ) : (
        <>
          <RowGroup>
            {items.map((item) => (
              <FileRow
                key={item.id}
                item={item}
                transfers={transfers}
                onShare={() => share.mutate(item)}
              />
            ))}
          </RowGroup>
          <Button label="Add a file" variant="text" icon={Plus} onPress={pickAndAddFiles} />
        </>
      )}
    </>
  )
}
