import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { DoneCheckbox, type DoneCheckboxProps } from '@/components/followUps/DoneCheckbox'
import { DueDateButton } from '@/components/followUps/DueDateButton'
import { RescheduleSheet } from '@/components/followUps/RescheduleSheet'
import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { spacing } from '@/constants/theme'
import { useToday } from '@/hooks/shared/useToday'

type FollowUpRowProps = DoneCheckboxProps & {
  /** Shown below the text where the contact is not obvious. */
  contactName?: string
  /** Called when the text is pressed. */
  onPress: () => void
}

/** A follow-up whose checkbox completes it and whose date reschedules it, both with Undo. */
export function FollowUpRow({ followUp, contactName, onPress, guardToggle }: FollowUpRowProps) {
  const { text, done } = followUp
  const today = useToday()
  const [isRescheduling, setIsRescheduling] = useState(false)

  return (
    <View style={styles.row}>
      <DoneCheckbox followUp={followUp} guardToggle={guardToggle} />
      <Touchable onPress={onPress} style={styles.text}>
        <AppText
          color={done ? 'textSecondary' : 'textPrimary'}
          numberOfLines={3}
          style={done && styles.doneText}
        >
          {text}
        </AppText>
        {contactName ? (
          <AppText variant="secondary" numberOfLines={1}>
            {contactName}
          </AppText>
        ) : null}
      </Touchable>
      {!done && (
        <DueDateButton followUp={followUp} today={today} onPress={() => setIsRescheduling(true)} />
      )}
      <RescheduleSheet
        followUp={followUp}
        isVisible={isRescheduling}
        onClose={() => setIsRescheduling(false)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  text: { flex: 1, justifyContent: 'center', paddingVertical: spacing.md },
  doneText: { textDecorationLine: 'line-through' },
})
