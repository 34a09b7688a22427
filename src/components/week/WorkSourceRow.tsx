import { StyleSheet, View } from 'react-native'

import { radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import { formatSourceWinCount } from '@/services/week/weekLabels'
import type { WorkSource } from '@/services/week/wonWork'
import { formatTotals } from '@/utils/money'
import { joinPresent } from '@/utils/text'

import { PersonRow } from './PersonRow'

type WorkSourceRowProps = { source: WorkSource; maxWinCount: number; onPress: () => void }

/** A person, with a bar as long as their number of wins. */
export function WorkSourceRow({ source, maxWinCount, onPress }: WorkSourceRowProps) {
  const { colors } = useTheme()
  const width = `${(100 * source.wins.length) / maxWinCount}%` as const
  return (
    <PersonRow
      person={source.person}
      subtitle={joinPresent([formatSourceWinCount(source), formatTotals(source.wins)], ' · ')}
      onPress={onPress}
    >
      <View style={[styles.bar, { width, backgroundColor: colors.success }]} />
    </PersonRow>
  )
}

const styles = StyleSheet.create({
  bar: { height: 6, marginTop: spacing.xs, borderRadius: radii.pill },
})
