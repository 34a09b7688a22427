import { useMutation } from '@tanstack/react-query'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { AppText } from '@/components/shared/content/AppText'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { Notice } from '@/components/shared/feedback/Notice'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { spacing } from '@/constants/theme'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { buildComparisonQuery } from '@/services/duplicates/comparison'
import { mergeContacts } from '@/services/duplicates/merges'
import type { Contact } from '@/types/contacts'
import { getErrorMessage } from '@/utils/getErrorMessage'

import { ComparisonTable } from './ComparisonTable'
import { ContactChoice } from './ContactChoice'
import { OfflineMergeNotice } from './OfflineMergeNotice'

type MergeSheetProps = {
  contactIds: readonly [string, string]
  subtitle?: string
  onClose: () => void
  onMerged?: (targetContactId: string) => void
  /** Adds Keep both, for a pair that the app suggested. */
  onKeepBoth?: () => void
}

/** Compares two contacts, and merges them into the one that the user ticks. Open while mounted. */
export function MergeSheet({ contactIds, subtitle, onClose, ...props }: MergeSheetProps) {
  const account = useAccount()
  const { showSnackbar } = useSnackbar()
  const isOffline = useSyncStatus((status) => status.isOffline)
  const [targetId, setTargetId] = useState<string>()
  const merge = useMutation({
    mutationFn: ({ id }: Contact) =>
      mergeContacts(account, id === contactIds[0] ? contactIds[1] : contactIds[0], id),
    onSuccess(_, { id, name }) {
      showSnackbar(`Merged into ${name}`)
      onClose()
      props.onMerged?.(id)
    },
  })
  // The merge deletes one of the contacts, which must stay on screen until the sheet closes.
  const query = useLocalQuery(buildComparisonQuery(contactIds), {
    enabled: !merge.isPending && !merge.isSuccess,
    gcTime: 0,
  })
  const contacts = query.data
  const target = contacts?.find(({ id }) => id === targetId) ?? contacts?.[0]

  const footer = target && (
    <>
      {isOffline && <OfflineMergeNotice />}
      {merge.error && !isOffline && (
        <Notice icon={CircleAlert} color="error" text={getErrorMessage(merge.error)} />
      )}
      <ButtonRow>
        {props.onKeepBoth && (
          <Button
            label="Keep both"
            variant="secondary"
            size="large"
            isDisabled={merge.isPending}
            onPress={props.onKeepBoth}
          />
        )}
        <Button
          label="Merge"
          accessibilityLabel={`Merge into ${target.name}`}
          hasArrow
          isLoading={merge.isPending}
          isDisabled={isOffline}
          onPress={() => merge.mutate(target)}
        />
      </ButtonRow>
    </>
  )

  return (
    <Sheet isVisible title="Same person?" subtitle={subtitle} onClose={onClose} footer={footer}>
      {query.isPending && <SkeletonRows rowCount={4} />}
      {query.isError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
      {contacts === null && (
        <AppText color="textSecondary">One of them was already merged or deleted.</AppText>
      )}
      {contacts && target && (
        <>
          <AppText variant="secondary">
            Where they differ, the ticked one wins. Every email, phone, note and touch is kept. You
            can&apos;t undo a merge.
          </AppText>
          <View role="radiogroup" aria-label="Whose details to keep" style={styles.choices}>
            {contacts.map((contact) => (
              <ContactChoice
                key={contact.id}
                contact={contact}
                isSelected={contact.id === target.id}
                onSelect={() => setTargetId(contact.id)}
              />
            ))}
          </View>
          <ComparisonTable contacts={contacts} target={target} />
        </>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: spacing.sm },
})
