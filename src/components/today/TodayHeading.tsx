import { StyleSheet, View } from 'react-native'

import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import { useToday } from '@/hooks/shared/useToday'
import { formatCount } from '@/utils/text'
import { formatLongDate } from '@/utils/time/dates'

type TodayHeadingProps = { date: string; openCount: number; doneCount: number }

/** The date of the list, how many people are left, and a progress segment for each person. */
export function TodayHeading({ date, openCount, doneCount }: TodayHeadingProps) {
  const { colors } = useTheme()
  const overline = formatLongDate(date, useToday())
  const totalCount = openCount + doneCount
  if (totalCount === 0) return <ScreenTitle overline={overline} title="Today" />

  return (
    <View style={styles.heading}>
      <ScreenTitle
        overline={overline}
        title={openCount > 0 ? `${formatCount(openCount, 'person', 'people')} to go` : 'All done'}
        detail={`${doneCount} of ${totalCount} done`}
      />
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: totalCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < doneCount ? colors.success : colors.outline },
            ]}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: radii.pill },
})
