import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { radii } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import { resolveTone, type ToneColor } from '@/utils/colors'

type PillProps = { label: string; color?: ToneColor }

/** A small static status or tag, such as "3 days overdue". */
export const Pill = memo(function Pill({ label, color = 'textSecondary' }: PillProps) {
  const tone = resolveTone(useTheme(), color)
  return (
    <View style={[styles.pill, { backgroundColor: tone.background }]}>
      <AppText variant="mono" numberOfLines={1} style={{ color: tone.foreground }}>
        {label}
      </AppText>
    </View>
  )
})

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 3.5, borderRadius: radii.pill },
})
