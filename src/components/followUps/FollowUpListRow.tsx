import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { layout, spacing } from '@/constants/theme'
import type { OpenFollowUp } from '@/services/followUps/readOpenFollowUps'

import { DoneCheckbox, type DoneCheckboxProps } from './DoneCheckbox'
import { DueDateButton } from './DueDateButton'

export type FollowUpActions = {
  onEdit: (entry: OpenFollowUp) => void
  onReschedule: (entry: OpenFollowUp) => void
}

type FollowUpListRowProps = FollowUpActions &
  Pick<DoneCheckboxProps, 'guardToggle'> & { entry: OpenFollowUp; today: string }

/** Holds no state, because the list recycles it. */
export function FollowUpListRow({ entry, today, guardToggle, ...actions }: FollowUpListRowProps) {
  const { followUp, contactName } = entry
  const { id, contactId, text } = followUp
  const navigation = useNavigation()

  return (
    <View style={styles.row}>
      <DoneCheckbox followUp={followUp} guardToggle={guardToggle} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Touchable
            aria-label={`Edit: ${text}`}
            onPress={() => actions.onEdit(entry)}
            style={styles.text}
          >
            <AppText variant="row" numberOfLines={4}>
              {text}
            </AppText>
          </Touchable>
          <Button
            label="Draft"
            accessibilityLabel={`Draft to ${contactName}: ${text}`}
            variant="text"
            onPress={() => navigation.navigate('Draft', { contactId, followUpId: id })}
            style={styles.draft}
          />
        </View>
        <View style={[styles.line, styles.secondLine]}>
          <Touchable
            aria-label={`Open ${contactName}`}
            onPress={() => navigation.navigate('ContactDetail', { contactId })}
            style={styles.contact}
          >
            <AppText variant="secondary" numberOfLines={1}>
              {contactName}
            </AppText>
          </Touchable>
          <DueDateButton
            followUp={followUp}
            today={today}
            onPress={() => actions.onReschedule(entry)}
          />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  secondLine: { marginTop: -spacing.sm },
  text: { flex: 1, minHeight: 48, paddingTop: 13, paddingBottom: spacing.xs },
  draft: { minHeight: 48, paddingHorizontal: 14 },
  contact: { flex: 1, justifyContent: 'center', minHeight: layout.touchTarget },
})
