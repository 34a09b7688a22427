import { ContactSearchResults } from '@/components/contacts/ContactSearchResults'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { useExclusiveMutation } from '@/hooks/data/useExclusiveMutation'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import type { TargetContact } from '@/services/unsentChanges/moveToContact'

export const MOVE_LABEL = 'Move to a contact'

type MoveToContactSheetProps = {
  isVisible: boolean
  onMove: (contact: TargetContact) => Promise<unknown>
  onClose: () => void
}

export function MoveToContactSheet({ isVisible, onMove, onClose }: MoveToContactSheetProps) {
  const { showSnackbar } = useSnackbar()
  const move = useExclusiveMutation({
    mutationFn: (contact: TargetContact) => onMove(contact),
    onSuccess(_result, { name }) {
      onClose()
      showSnackbar(`Moved to ${name}`)
    },
  })

  return (
    <Sheet isVisible={isVisible} title={MOVE_LABEL} isScrollable={false} onClose={onClose}>
      <SaveErrorNotice error={move.error} />
      <ContactSearchResults
        onSelect={(contact) => {
          if (!move.isSuccess) move.mutate(contact)
        }}
      />
    </Sheet>
  )
}
