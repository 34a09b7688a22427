import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/shared/content/Card'
import { Skeleton } from '@/components/shared/feedback/Skeleton'
import { spacing } from '@/constants/theme'
import { useHasElapsed } from '@/hooks/shared/useHasElapsed'

import { WeekLayout } from './WeekLayout'

/** A shorter wait shows no skeleton, which would only flash and delay the figures. */
const SKELETON_DELAY_MS = 200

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
  const isShown = useHasElapsed(SKELETON_DELAY_MS)
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.frame}>
      <View style={styles.cards}>
        {isShown && <WeekLayout isWide={isWide} placeholder={<CardSkeleton />} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // Clipped, because a keyboard cannot scroll a region that has no control.
  frame: { flex: 1, overflow: 'hidden' },
  cards: { position: 'absolute', top: 0, left: 0, right: 0, gap: spacing.md },
  card: { gap: spacing.lg },
})
