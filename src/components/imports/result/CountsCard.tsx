import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { spacing } from '@/constants/theme'
import { formatNumber } from '@/utils/text'

export function CountsCard({ counts }: { counts: { label: string; count: number }[] }) {
  return (
    <Card style={styles.counts}>
      {counts.map(({ label, count }) => (
        <View key={label} accessible style={styles.count}>
          <AppText variant="caption">{label}</AppText>
          <AppText variant="heading">{formatNumber(count)}</AppText>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  count: { flexGrow: 1, gap: 2 },
})
