import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/shared/buttons/Chip'
import { AppText } from '@/components/shared/content/AppText'
import { spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import type { PickerContact } from '@/services/keyPeople/keyPeople'
import type { Tier } from '@/types/contacts'
import { resolveTone } from '@/utils/colors'
import { TIER_LABELS } from '@/utils/contacts/cadence'
import { formatPosition } from '@/utils/contacts/contactLabels'
import { formatLastTouch, listEvidenceLabels } from '@/utils/contacts/evidenceLabels'
import { joinPresent } from '@/utils/text'

type TierChoiceRowProps = {
  contact: PickerContact
  tier: Tier
  isHighlighted?: boolean
  onChange: (tier: Tier) => void
}

const CHOICES = ['top', 'warm'] as const

/** Pressing the selected tier again returns the contact to the `other` tier. */
export function TierChoiceRow({ contact, tier, isHighlighted, onChange }: TierChoiceRowProps) {
  const today = useToday()
  const timezone = useTimezone()
  const backgroundColor = resolveTone(useTheme(), 'primary').background
  const position = formatPosition(contact)
  const lastTouch = contact.lastTouchAt && formatLastTouch(contact.lastTouchAt, today, timezone)
  const reason = joinPresent([...listEvidenceLabels(contact), lastTouch], ' · ')

  return (
    <View style={[styles.row, isHighlighted && { backgroundColor }]}>
      <View style={styles.heading}>
        <View style={styles.identity}>
          <AppText variant="row">{contact.name}</AppText>
          {position ? <AppText variant="secondary">{position}</AppText> : null}
        </View>
        <View style={styles.choices}>
          {CHOICES.map((choice) => (
            <Chip
              key={choice}
              role="checkbox"
              label={TIER_LABELS[choice]}
              accessibilityLabel={`${TIER_LABELS[choice]}: ${contact.name}`}
              isSelected={tier === choice}
              onPress={() => onChange(tier === choice ? 'other' : choice)}
            />
          ))}
        </View>
      </View>
      {reason ? (
        <AppText variant="secondary" color="success">
          {reason}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // With less room than this, the choices move below the name.
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 110, gap: 1 },
  choices: { flexDirection: 'row', gap: spacing.sm },
})
