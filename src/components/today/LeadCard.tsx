import Archive from 'lucide-react-native/icons/archive'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import Phone from 'lucide-react-native/icons/phone'
import Quote from 'lucide-react-native/icons/quote'
import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Avatar } from '@/components/shared/content/Avatar'
import { Card } from '@/components/shared/content/Card'
import { Pill } from '@/components/shared/content/Pill'
import { Notice } from '@/components/shared/feedback/Notice'
import { SignalBanner } from '@/components/signals/SignalBanner'
import { radii, spacing, tierColors } from '@/constants/theme'
import { useStartCall } from '@/hooks/drafts/useStartCall'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useTheme } from '@/hooks/shared/useTheme'
import type { ShortlistActions } from '@/hooks/today/useShortlistActions'
import type { EntryDescription } from '@/services/today/describeEntry'
import type { ShortlistEntry } from '@/services/today/readShortlist'
import { formatTierWithCadence } from '@/utils/contacts/cadence'
import { formatPosition } from '@/utils/contacts/contactLabels'
import { getFirstName } from '@/utils/text'

type LeadCardProps = {
  entry: ShortlistEntry
  description: EntryDescription
  actions: ShortlistActions
  onOpenContact: () => void
}

const SECONDARY_ACTIONS = [
  { label: 'Mark contacted', icon: Check, action: 'openLogSheet' },
  { label: 'Snooze', icon: Clock, action: 'openSnoozeSheet' },
  { label: 'Skip', icon: X, action: 'skipEntry' },
] as const

/** The expanded card of the shortlist, with everything needed to act on the contact. */
export function LeadCard({ entry, description, actions, onOpenContact }: LeadCardProps) {
  const { contact, signal, lastNote } = entry
  const { phone } = contact
  const startCall = useStartCall()
  const { colors } = useTheme()
  const { isCompact } = useBreakpoint()
  const tierColor = tierColors[contact.tier]
  const position = formatPosition(contact)

  return (
    <Card testID="shortlist-card">
      <View style={styles.status}>
        <View style={styles.tier}>
          <View style={[styles.tierDot, { backgroundColor: colors[tierColor] }]} />
          <AppText variant="secondary">{formatTierWithCadence(contact)}</AppText>
        </View>
        <Pill label={description.status} color={tierColor} />
      </View>
      <Touchable
        accessibilityHint="Opens the contact"
        onPress={onOpenContact}
        style={styles.identity}
      >
        <Avatar name={contact.name} tier={contact.tier} size={52} />
        <View style={styles.names}>
          <AppText variant="heading" numberOfLines={3}>
            {contact.name}
          </AppText>
          {position ? <AppText variant="secondary">{position}</AppText> : null}
        </View>
      </Touchable>
      <AppText variant="secondary" color="textPrimary">
        {description.explanation}
      </AppText>
      {signal && <SignalBanner signal={signal} numberOfLines={3} />}
      {lastNote ? <Notice icon={Quote} text={lastNote} numberOfLines={3} /> : null}
      <View style={styles.mainActions}>
        <Button
          label="Draft a message"
          hasArrow
          style={styles.draftButton}
          onPress={() => actions.openDraft(entry)}
        />
        {phone ? (
          <IconButton
            icon={Phone}
            label={`Call ${getFirstName(contact.name)}`}
            style={styles.callButton}
            onPress={() => startCall(contact.id, phone)}
          />
        ) : null}
      </View>
      <ButtonRow>
        {SECONDARY_ACTIONS.map(({ label, icon, action }) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            icon={isCompact ? undefined : icon}
            style={styles.action}
            onPress={() => actions[action](entry)}
          />
        ))}
      </ButtonRow>
      <Button
        label="Not relevant"
        variant="quiet"
        icon={Archive}
        style={styles.archive}
        onPress={() => actions.archiveEntry(entry)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  tier: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  tierDot: { width: 8, height: 8, borderRadius: radii.pill },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.control,
  },
  names: { flex: 1, gap: 1 },
  mainActions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  draftButton: { flex: 1 },
  callButton: { width: 48, height: 48 },
  archive: { alignSelf: 'center', marginTop: -spacing.sm, marginBottom: -spacing.md },
  action: { gap: spacing.xs, paddingHorizontal: 5 },
})
