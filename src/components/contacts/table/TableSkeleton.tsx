import { StyleSheet, View } from 'react-native'

import { Skeleton } from '@/components/shared/feedback/Skeleton'
import { spacing } from '@/constants/theme'

const ROW_COUNT = 12

export function TableSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.rows}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={15} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  rows: { gap: spacing.lg, padding: spacing.lg },
})
