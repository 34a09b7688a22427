import { useMutation } from '@tanstack/react-query'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import type { ShortlistEntry } from '@/services/today/readShortlist'
import { rebuildShortlist } from '@/services/today/shortlistActions'
import { formatCount } from '@/utils/text'

function describeRebuild(addedCount: number): string {
  return addedCount === 0
    ? 'These are still the best people for today'
    : `List rebuilt with ${formatCount(addedCount, 'new person', 'new people')}`
}

export function RebuildButton({ entries }: { entries: ShortlistEntry[] }) {
  const account = useAccount()
  const { showSnackbar, showError } = useSnackbar()
  const isOffline = useSyncStatus((status) => status.isOffline)
  const rebuild = useMutation({
    async mutationFn() {
      const previousIds = entries.map(({ contact }) => contact.id)
      const contactIds = await rebuildShortlist(account)
      return contactIds.filter((id) => !previousIds.includes(id)).length
    },
    onSuccess: (addedCount) => showSnackbar(describeRebuild(addedCount)),
    onError: showError,
  })

  return (
    <View style={styles.container}>
      <Button
        label="Rebuild list"
        variant="text"
        icon={RefreshCw}
        isLoading={rebuild.isPending}
        isDisabled={isOffline}
        onPress={() => rebuild.mutate()}
      />
      <AppText variant="secondary" style={styles.hint}>
        {isOffline
          ? 'Available when online'
          : "Keeps who you've handled and chooses the rest again."}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  hint: { textAlign: 'center' },
})
