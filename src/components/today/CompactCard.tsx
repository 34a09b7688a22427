import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Avatar } from '@/components/shared/content/Avatar'
import { Card } from '@/components/shared/content/Card'
import { Pill } from '@/components/shared/content/Pill'
import { SignalBanner } from '@/components/signals/SignalBanner'
import { spacing, tierColors } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import type { ShortlistEntry } from '@/services/today/readShortlist'
import { TIER_LABELS } from '@/utils/contacts/cadence'
import { formatDueLabel } from '@/utils/contacts/dueLabels'
import { joinPresent } from '@/utils/text'

type CompactCardProps = { entry: ShortlistEntry; today: string; onExpand: () => void }

export function CompactCard({ entry, today, onExpand }: CompactCardProps) {
  const { contact, signal, lastNote } = entry
  const { isCompact } = useBreakpoint()
  const duePill = <Pill label={formatDueLabel(contact, today)} color={tierColors[contact.tier]} />

  return (
    <Card isPadded={false} testID="shortlist-card">
      <Touchable aria-expanded={false} onPress={onExpand} style={styles.content}>
        <View style={styles.identity}>
          <Avatar name={contact.name} tier={contact.tier} />
          <View style={styles.names}>
            <AppText variant="row" numberOfLines={isCompact ? 2 : 1}>
              {contact.name}
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>
              {joinPresent([TIER_LABELS[contact.tier], contact.company], ' · ')}
            </AppText>
            {isCompact && <View style={styles.stackedPill}>{duePill}</View>}
          </View>
          {!isCompact && duePill}
        </View>
        {signal && <SignalBanner signal={signal} numberOfLines={1} />}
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
  names: { flex: 1, gap: 1 },
  stackedPill: { flexDirection: 'row', marginTop: spacing.xs },
})
