import { useMutation } from '@tanstack/react-query'
import Merge from 'lucide-react-native/icons/merge'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import UserCheck from 'lucide-react-native/icons/user-check'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { scanForDuplicates } from '@/services/duplicates/merges'

export function NoDuplicates({ onPickContacts }: { onPickContacts: () => void }) {
  const account = useAccount()
  const { showSnackbar, showError } = useSnackbar()
  const scan = useMutation({
    mutationFn: () => scanForDuplicates(account),
    onSuccess: (newPairCount) => {
      if (newPairCount === 0) showSnackbar('No new duplicates found')
    },
    onError: showError,
  })

  return (
    <EmptyState
      icon={UserCheck}
      color="success"
      title="No duplicates to review"
      message="We check again after every import. You can also merge any two contacts yourself."
    >
      <Button
        label="Check now"
        variant="secondary"
        icon={RefreshCw}
        isLoading={scan.isPending}
        onPress={() => scan.mutate()}
      />
      <Button
        label="Merge two contacts"
        variant="secondary"
        icon={Merge}
        onPress={onPickContacts}
      />
    </EmptyState>
  )
}
