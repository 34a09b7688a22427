import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Avatar } from '@/components/shared/content/Avatar'
import { CheckMark } from '@/components/shared/content/CheckMark'
import { Pill } from '@/components/shared/content/Pill'
import { spacing, tierColors } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useTheme } from '@/hooks/shared/useTheme'
import type { ContactSummary } from '@/services/contacts/listContacts'
import { resolveTone } from '@/utils/colors'
import { TIER_LABELS } from '@/utils/contacts/cadence'
import { formatNameWithNickname, formatPosition } from '@/utils/contacts/contactLabels'
import {
  formatDueLabel,
  formatShortDueLabel,
  isContactDue,
  isLongOverdue,
} from '@/utils/contacts/dueLabels'
import { joinPresent } from '@/utils/text'

type ContactRowProps = {
  contact: ContactSummary
  today: string
  /** In selection mode the row is a checkbox. */
  isSelecting: boolean
  /** Checked in selection mode, and otherwise shown beside the list. */
  isSelected: boolean
  onPress: (contactId: string) => void
  onLongPress: (contactId: string) => void
}

/** Says why a contact is listed when its name and position do not. */
function getMatchText({ isNoteMatch, isLocationMatch, location }: ContactSummary): string | null {
  if (isNoteMatch) return 'Found in a note'
  return isLocationMatch ? location : null
}

export const ContactRow = memo(function ContactRow(props: ContactRowProps) {
  const { contact, today, isSelecting, isSelected } = props
  const theme = useTheme()
  const { isCompact } = useBreakpoint()
  const subtitle = formatPosition(contact) || contact.email
  const matchText = getMatchText(contact)
  const tierText = `${TIER_LABELS[contact.tier]} tier`
  const dueLabel = formatShortDueLabel(contact, today)
  const isDue = isContactDue(contact, today)
  // Beside the name, a long label would leave room for about eight of its letters.
  const isPillStacked = isCompact || isLongOverdue(contact, today)
  const duePill = <Pill label={dueLabel} color={tierColors[contact.tier]} />
  // After a large import nearly every contact is deferred, and the label would fill the list.
  const dueText = (contact.isArchived || !contact.isCadenceDeferred) && (
    <AppText variant="secondary">{dueLabel}</AppText>
  )
  const trailing = isDue ? !isPillStacked && duePill : dueText

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      aria-label={joinPresent(
        [contact.name, subtitle, tierText, formatDueLabel(contact, today), matchText],
        ', ',
      )}
      onPress={() => props.onPress(contact.id)}
      onLongPress={() => props.onLongPress(contact.id)}
      style={[
        styles.row,
        isSelected && { backgroundColor: resolveTone(theme, 'primary').background },
      ]}
    >
      <Avatar name={contact.name} tier={contact.tier} />
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={1}>
          {formatNameWithNickname(contact)}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
        {matchText ? (
          <AppText variant="caption" color="accentText" numberOfLines={1}>
            {matchText}
          </AppText>
        ) : null}
        {isDue && isPillStacked && <View style={styles.stackedPill}>{duePill}</View>}
      </View>
      <View>{isSelecting ? <CheckMark isChecked={isSelected} /> : trailing}</View>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: 1 },
  stackedPill: { flexDirection: 'row', marginTop: spacing.xs },
})
