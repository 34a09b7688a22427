import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { SORT_CHOICE_STYLES } from '@/constants/sortChoices'
import { spacing } from '@/constants/theme'
import { useAnnouncement } from '@/hooks/shared/useAnnouncement'
import type { SortDecision } from '@/hooks/triage/useQuickSort'

type LastDecisionProps = { decision?: SortDecision; nextName?: string; onUndo: () => void }

/** Confirms the last choice and undoes it. A snackbar would cover the buttons. */
export function LastDecision({ decision, nextName, onUndo }: LastDecisionProps) {
  const text = decision && `${decision.name} ${SORT_CHOICE_STYLES[decision.choice].outcome}`
  useAnnouncement(text && nextName ? `${text}. Next: ${nextName}` : text)
  return (
    <View style={styles.row}>
      <AppText variant="secondary" role="status" numberOfLines={2} style={styles.text}>
        {text ?? 'Swipe the card, or choose below.'}
      </AppText>
      <Button label="Undo" variant="text" isDisabled={!decision} onPress={onUndo} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
})
