import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/shared/content/Card'
import { Skeleton } from '@/components/shared/feedback/Skeleton'
import { spacing } from '@/constants/theme'

import { WeekLayout } from './WeekLayout'

function CardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width={110} height={11} />
      <Skeleton width="55%" height={36} />
      <Skeleton height={140} />
    </Card>
  )
}

export function WeekSkeleton({ isWide }: { isWide: boolean }) {
  const card = <CardSkeleton />
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      <WeekLayout
        isWide={isWide}
        cards={{
          reach: card,
          wins: card,
          cadence: card,
          cold: card,
          followUps: card,
          ahead: card,
          activity: card,
        }}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  card: { gap: spacing.lg },
})
