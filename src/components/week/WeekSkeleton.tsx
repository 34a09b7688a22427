import { StyleSheet, View } from 'react-native'

import { Skeleton } from '@/components/shared/feedback/Skeleton'
import { radii, spacing } from '@/constants/theme'

const CARD_HEIGHT = 280

export function WeekSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      <Skeleton height={CARD_HEIGHT} radius={radii.card} />
      <Skeleton height={CARD_HEIGHT} radius={radii.card} />
    </View>
  )
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
})
