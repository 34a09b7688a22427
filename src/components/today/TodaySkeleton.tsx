import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/shared/content/Card'
import { Skeleton, SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { radii, spacing } from '@/constants/theme'

export function TodaySkeleton() {
  return (
    <>
      <Card aria-hidden>
        <Skeleton width="30%" />
        <View style={styles.identity}>
          <Skeleton width={52} height={52} radius={radii.pill} />
          <View style={styles.names}>
            <Skeleton width="60%" height={20} />
            <Skeleton width="85%" />
          </View>
        </View>
        <Skeleton height={56} />
        <Skeleton height={48} />
      </Card>
      <SkeletonRows rowCount={3} />
    </>
  )
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1, gap: spacing.sm },
})
