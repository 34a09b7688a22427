import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Avatar } from '@/components/shared/content/Avatar'
import { Card } from '@/components/shared/content/Card'
import { Pill } from '@/components/shared/content/Pill'
import { SignalBanner } from '@/components/signals/SignalBanner'
import { spacing, tierColors } from '@/constants/theme'
import type { EntryDescription } from '@/services/today/describeEntry'
import type { ShortlistEntry } from '@/services/today/readShortlist'
import { TIER_LABELS } from '@/utils/contacts/cadence'
import { formatPosition } from '@/utils/contacts/contactLabels'
import { joinPresent } from '@/utils/text'

type CompactCardProps = {
  entry: ShortlistEntry
  description: EntryDescription
  onExpand: () => void
}

export function CompactCard({ entry, description, onExpand }: CompactCardProps) {
  const { contact, signal, lastNote } = entry

  return (
    <Card isPadded={false} testID="shortlist-card">
      <Touchable aria-expanded={false} onPress={onExpand} style={styles.content}>
        <View style={styles.identity}>
          <Avatar name={contact.name} tier={contact.tier} />
          <View style={styles.text}>
            <View style={styles.heading}>
              <AppText variant="row" style={styles.name}>
                {contact.name}
              </AppText>
              <Pill label={description.status} color={tierColors[contact.tier]} />
            </View>
            <AppText variant="secondary">
              {joinPresent([TIER_LABELS[contact.tier], formatPosition(contact)], ' · ')}
            </AppText>
          </View>
        </View>
        <AppText variant="secondary" color="textPrimary">
          {description.explanation}
        </AppText>
        {signal && <SignalBanner signal={signal} numberOfLines={2} />}
        {lastNote ? (
          <AppText variant="secondary" numberOfLines={1}>
            {lastNote}
          </AppText>
        ) : null}
      </Touchable>
    </Card>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, gap: 2 },
  // The pill moves below a name that leaves it no room.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  name: { flexShrink: 1 },
})
