import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { type ColorName, layout, radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import { formatNumber } from '@/utils/text'

import { CARD_INSET } from './WeekCard'

export type Segment<Key extends string = string> = {
  key: Key
  label: string
  color: ColorName
  count: number
}

type ChartLegendProps<Key extends string> = {
  segments: Segment<Key>[]
  onSelect: (key: Key) => void
}

/** A chart's figures as buttons. Screen readers read these instead of the chart. */
export function ChartLegend<Key extends string>({ segments, onSelect }: ChartLegendProps<Key>) {
  const { colors } = useTheme()
  return segments
    .filter(({ count }) => count > 0)
    .map(({ key, label, color, count }) => (
      <Touchable
        key={key}
        aria-label={`${label}: ${formatNumber(count)}`}
        onPress={() => onSelect(key)}
        style={[styles.row, { borderColor: colors.outline }]}
      >
        <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="row">{formatNumber(count)}</AppText>
        <Icon icon={ChevronRight} size={16} color="textSecondary" />
      </Touchable>
    ))
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.touchTarget,
    paddingHorizontal: CARD_INSET,
    borderTopWidth: 1,
  },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  label: { flex: 1 },
})
