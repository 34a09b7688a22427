import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Avatar } from '@/components/shared/content/Avatar'
import { Card } from '@/components/shared/content/Card'
import { ListRow } from '@/components/shared/content/ListRow'
import { Pill } from '@/components/shared/content/Pill'
import { spacing, tierColors } from '@/constants/theme'

const PEOPLE = [
  { name: 'Maya', tier: 'top', reason: 'Just promoted', cadence: 'weekly', rotation: '-2deg' },
  {
    name: 'Daniel',
    tier: 'warm',
    reason: 'Wants a case study',
    cadence: 'monthly',
    rotation: '1.5deg',
  },
  {
    name: 'Anita',
    tier: 'other',
    reason: 'Birthday today',
    cadence: 'quarterly',
    rotation: '-1deg',
  },
] as const

/** The window height, at the default font size, below which only one card fits. */
const SHORT_WINDOW_HEIGHT = 660

export function ShortlistIllustration() {
  const { height, fontScale } = useWindowDimensions()
  const people = height / fontScale < SHORT_WINDOW_HEIGHT ? PEOPLE.slice(0, 1) : PEOPLE
  return (
    <View aria-hidden style={styles.stack}>
      {people.map(({ name, tier, reason, cadence, rotation }) => (
        <Card
          key={name}
          isPadded={false}
          style={[styles.card, { transform: [{ rotate: rotation }] }]}
        >
          <ListRow
            title={name}
            subtitle={reason}
            numberOfLines={1}
            leading={<Avatar name={name} tier={tier} size={46} />}
            trailing={<Pill label={cadence} color={tierColors[tier]} />}
          />
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { gap: 14, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  card: { paddingVertical: spacing.xs, boxShadow: '0 10px 24px rgba(13, 22, 20, 0.07)' },
})
