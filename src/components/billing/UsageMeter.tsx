import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { ProgressBar } from '@/components/shared/feedback/ProgressBar'
import { spacing } from '@/constants/theme'
import { formatNumber } from '@/utils/text'

type UsageMeterProps = { label: string; usedCount: number; limit: number }

export function UsageMeter({ label, usedCount, limit }: UsageMeterProps) {
  const isExhausted = usedCount >= limit
  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="control" color={isExhausted ? 'accentText' : 'textSecondary'}>
          {`${formatNumber(usedCount)} of ${formatNumber(limit)}`}
        </AppText>
      </View>
      <ProgressBar
        label={label}
        progress={usedCount / limit}
        color={isExhausted ? 'primary' : 'success'}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { flex: 1 },
})
