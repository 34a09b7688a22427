import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'

import { IconButton } from '@/components/shared/buttons/IconButton'
import { ListRow } from '@/components/shared/content/ListRow'
import { useFilterDescription } from '@/hooks/contacts/useFilterDescription'
import { useAccount } from '@/hooks/session/useAccount'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { deleteSavedFilter } from '@/services/contacts/savedFilters'
import type { SavedFilter } from '@/types/contacts'

type SavedFilterRowProps = {
  savedFilter: SavedFilter
  isApplied: boolean
  onApply: () => void
  onRename: () => void
}

export function SavedFilterRow({ savedFilter, isApplied, onApply, onRename }: SavedFilterRowProps) {
  const { id, name } = savedFilter
  const account = useAccount()
  const confirm = useConfirm()
  const { showError } = useSnackbar()
  const description = useFilterDescription(savedFilter)

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: 'The filter goes from all your devices. Nobody is deleted.',
      confirmLabel: 'Delete filter',
      isDestructive: true,
    })
    if (isConfirmed) await deleteSavedFilter(account, id).catch(showError)
  }

  return (
    <ListRow
      title={name}
      subtitle={description}
      numberOfLines={3}
      isSelected={isApplied}
      accessibilityLabel={`Show ${name}: ${description}`}
      onPress={onApply}
      actions={
        <>
          <IconButton icon={Pencil} label={`Rename ${name}`} variant="plain" onPress={onRename} />
          <IconButton
            icon={Trash}
            label={`Delete ${name}`}
            variant="plain"
            onPress={confirmDeletion}
          />
        </>
      }
    />
  )
}
