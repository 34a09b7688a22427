import Quote from 'lucide-react-native/icons/quote'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Avatar } from '@/components/shared/content/Avatar'
import { Card } from '@/components/shared/content/Card'
import { Notice } from '@/components/shared/feedback/Notice'
import { SOURCES } from '@/constants/sources'
import { spacing } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import type { Contact } from '@/types/contacts'
import { formatNameWithNickname, formatPosition } from '@/utils/contacts/contactLabels'
import { formatLastTouch, listEvidenceLabels } from '@/utils/contacts/evidenceLabels'
import { joinPresent } from '@/utils/text'
import { formatMonth } from '@/utils/time/dates'

/** What the user needs to recognise a contact and judge how close they are. */
export function SortCard({ contact, lastNote }: { contact: Contact; lastNote: string | null }) {
  const { lastTouchAt, connectedOn } = contact
  const today = useToday()
  const timezone = useTimezone()
  const { isCompact } = useBreakpoint()
  const identity = joinPresent(
    [formatPosition(contact) || contact.email || contact.phone, contact.location],
    '\n',
  )
  const evidence = joinPresent(
    [...listEvidenceLabels(contact), lastTouchAt && formatLastTouch(lastTouchAt, today, timezone)],
    '\n',
  )
  const origin = joinPresent(
    [
      connectedOn && `Connected ${formatMonth(connectedOn)}`,
      contact.sources.map((source) => SOURCES[source].label).join(', ') || 'Added by you',
    ],
    ' · ',
  )
  const note = lastNote ?? contact.about

  return (
    <Card testID="sort-card" style={[styles.card, !isCompact && styles.roomyCard]}>
      <Avatar name={contact.name} tier={contact.tier} size={isCompact ? 52 : 84} />
      <View style={styles.names}>
        <AppText
          variant="heading"
          role="heading"
          aria-level={2}
          numberOfLines={3}
          style={styles.centered}
        >
          {formatNameWithNickname(contact)}
        </AppText>
        {identity ? (
          <AppText color="textSecondary" numberOfLines={4} style={styles.centered}>
            {identity}
          </AppText>
        ) : null}
      </View>
      {evidence ? (
        <AppText color="success" style={styles.centered}>
          {evidence}
        </AppText>
      ) : null}
      {note ? (
        <View style={styles.note}>
          <Notice icon={Quote} text={note} numberOfLines={2} />
        </View>
      ) : null}
      <AppText variant="caption" style={styles.centered}>
        {origin}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center' },
  roomyCard: { minHeight: 340 },
  names: { alignSelf: 'stretch', gap: spacing.xs },
  note: { alignSelf: 'stretch' },
  centered: { textAlign: 'center' },
})
