import { useMutation } from '@tanstack/react-query'
import Clock from 'lucide-react-native/icons/clock'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'

import { Button } from '@/components/shared/buttons/Button'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import type { UnsentChanges } from '@/services/sync/unsentChanges'
import { describeEdit, describeUpload } from '@/services/unsentChanges/describeChange'
import { formatCount } from '@/utils/text'

export function PendingChangesSection({ changes }: { changes: UnsentChanges }) {
  const { pendingEdits, pendingUploads, contactNames } = changes
  const { sync } = useAccount()
  const { pendingCount, activeUpload } = useSyncStatus()
  const { showError } = useSnackbar()
  const retry = useMutation({ mutationFn: sync.synchronize, onError: (error) => showError(error) })
  const unlistedCount = pendingCount - pendingEdits.length - pendingUploads.length

  return (
    <Section
      label="Waiting to send"
      footnote="Saved on this device. These go out by themselves once you're online."
    >
      <Button
        label="Retry now"
        variant="secondary"
        icon={RefreshCw}
        isLoading={retry.isPending}
        onPress={retry.mutate}
      />
      <RowGroup>
        {pendingUploads.map((upload) => {
          const { title, subject } = describeUpload(upload, contactNames)
          const isActive = activeUpload?.id === upload.id
          return (
            <ListRow
              key={upload.id}
              title={title}
              subtitle={subject}
              numberOfLines={2}
              leading={<IconTile icon={CloudUpload} />}
              trailing={isActive ? `${Math.round(activeUpload.progress * 100)}%` : undefined}
            />
          )
        })}
        {pendingEdits.map((edit) => {
          const { title, subject } = describeEdit(edit, contactNames)
          return (
            <ListRow
              key={edit.editId}
              title={title}
              subtitle={subject}
              numberOfLines={2}
              leading={<IconTile icon={Clock} />}
            />
          )
        })}
        {unlistedCount > 0 && (
          <ListRow
            title={`And ${formatCount(unlistedCount, 'more change')}`}
            titleColor="textSecondary"
          />
        )}
      </RowGroup>
    </Section>
  )
}
