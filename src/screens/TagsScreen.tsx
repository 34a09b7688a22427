import Plus from 'lucide-react-native/icons/plus'
import Tags from 'lucide-react-native/icons/tags'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { InterruptedSyncNotice } from '@/components/shared/feedback/InterruptedSyncNotice'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { TagFormSheet } from '@/components/tags/TagFormSheet'
import { TagRow } from '@/components/tags/TagRow'
import { useTags } from '@/hooks/contacts/useTags'
import { useAccount } from '@/hooks/session/useAccount'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { deleteTag, type TagWithCount } from '@/services/contacts/tags'
import type { Tag } from '@/types/contacts'
import { formatCount } from '@/utils/text'

export function TagsScreen() {
  const account = useAccount()
  const confirm = useConfirm()
  const { showError } = useSnackbar()
  const { data: tags, error, refetch } = useTags()
  const [form, setForm] = useState<{ isVisible: boolean; tag?: Tag }>({ isVisible: false })
  const startCreating = () => setForm({ isVisible: true })

  async function confirmDeletion({ id, name, contactCount }: TagWithCount) {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message:
        contactCount > 0
          ? `The tag comes off ${formatCount(contactCount, 'contact')}. Nobody is deleted.`
          : 'Nobody has this tag.',
      confirmLabel: 'Delete tag',
      isDestructive: true,
    })
    if (isConfirmed) await deleteTag(account, id).catch(showError)
  }

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={refetch} />
    if (!tags) return <SkeletonRows rowCount={3} />
    if (tags.length === 0) {
      return (
        <EmptyState
          icon={Tags}
          title="No tags yet"
          message="Group people your own way, like clients, referrers or a city."
        >
          <Button label="Create a tag" hasArrow onPress={startCreating} />
        </EmptyState>
      )
    }
    return (
      <RowGroup>
        {tags.map((tag) => (
          <TagRow
            key={tag.id}
            tag={tag}
            onPress={() => setForm({ isVisible: true, tag })}
            actions={
              <IconButton
                icon={Trash}
                label={`Delete ${tag.name}`}
                variant="plain"
                onPress={() => confirmDeletion(tag)}
              />
            }
          />
        ))}
      </RowGroup>
    )
  }

  const addButton = (
    <IconButton icon={Plus} label="New tag" variant="filled" onPress={startCreating} />
  )

  return (
    <Screen header={<StackHeader actions={addButton} />}>
      <ScreenTitle
        title="Tags"
        description={tags?.length ? 'Choose a tag to rename or recolour it.' : undefined}
      />
      <InterruptedSyncNotice />
      {renderContent()}
      <TagFormSheet {...form} onClose={() => setForm({ ...form, isVisible: false })} />
    </Screen>
  )
}
