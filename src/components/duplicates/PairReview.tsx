import { useMutation } from '@tanstack/react-query'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ComparisonTable } from '@/components/duplicates/ComparisonTable'
import { ContactChoice } from '@/components/duplicates/ContactChoice'
import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { AppText } from '@/components/shared/content/AppText'
import { Notice } from '@/components/shared/feedback/Notice'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { spacing } from '@/constants/theme'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import {
  type DuplicateComparison,
  keepBothContacts,
  mergePair,
} from '@/services/duplicates/duplicatePairs'
import { formatNumber } from '@/utils/text'

const REASON_TEXTS = {
  matched_both: 'One imported contact matched both of these.',
  same_profile_url: 'They have the same profile link.',
  same_email: 'They have the same email address.',
  same_phone: 'They have the same phone number.',
  same_name_and_company: 'They have the same name and company.',
  same_name: 'They have the same name and came from different places.',
}

type PairReviewProps = { comparison: DuplicateComparison; onSkip: () => void }

export function PairReview({ comparison, onSkip }: PairReviewProps) {
  const { pair, contacts, index, pairCount } = comparison
  const account = useAccount()
  const confirm = useConfirm()
  const writeWithUndo = useUndoableWrite()
  const { showSnackbar, showError } = useSnackbar()
  const isOffline = useSyncStatus((status) => status.isOffline)
  const [targetId, setTargetId] = useState(contacts[0].id)
  const target = contacts.find(({ id }) => id === targetId) ?? contacts[0]
  const merge = useMutation({
    mutationFn: () => mergePair(account, pair.id, target.id),
    onSuccess: () => showSnackbar(`Merged into ${target.name}`),
    onError: showError,
  })
  // A merged pair stays on screen until the local query has reloaded.
  const isMerging = merge.isPending || merge.isSuccess

  async function confirmMerge() {
    const isConfirmed = await confirm({
      title: `Merge into ${target.name}?`,
      message: "Every touch, note, tag and follow-up is kept. You can't undo a merge.",
      confirmLabel: 'Merge contacts',
    })
    if (isConfirmed) merge.mutate()
  }

  const skipButton = <Button label="Skip" variant="quiet" onPress={onSkip} />
  const footer = (
    <ButtonRow>
      <Button
        label="Keep both"
        variant="secondary"
        size="large"
        isDisabled={isMerging}
        onPress={() => void writeWithUndo(keepBothContacts(account, pair.id), 'Kept both')}
      />
      <Button
        label="Merge"
        hasArrow
        isLoading={isMerging}
        isDisabled={isOffline}
        onPress={() => void confirmMerge()}
      />
    </ButtonRow>
  )

  return (
    <Screen
      header={<StackHeader title="Duplicates" actions={pairCount > 1 && skipButton} />}
      footer={footer}
    >
      {isOffline && (
        <Notice
          icon={CloudOff}
          color="tierWarm"
          text="You're offline. Merging needs a connection."
        />
      )}
      <ScreenTitle
        title="Same person?"
        detail={`${formatNumber(index + 1)} of ${formatNumber(pairCount)}`}
        description={REASON_TEXTS[pair.reasonDetail ?? pair.reason]}
      />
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
      <ComparisonTable contacts={contacts} targetId={target.id} />
      <AppText variant="secondary">
        Where they differ, the ticked contact wins. A merge keeps both emails and phone numbers, the
        closer tier and all history.
      </AppText>
    </Screen>
  )
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: spacing.sm },
})
