import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { layout, spacing, type TextVariant } from '@/constants/theme'
import { type AttributedWin, listCurrencyTotals } from '@/services/week/wonWork'
import { formatAmount } from '@/utils/money'
import { formatCount } from '@/utils/text'

import { CARD_INSET } from './WeekCard'

type WinTotalsProps = {
  wins: AttributedWin[]
  /** `currency` is null for the wins without an amount. */
  onSelect: (currency: string | null) => void
}

const MAX_FIGURE_LENGTH = 9
const MAX_HEADING_LENGTH = 17

/** A longer amount would break across lines on a small phone. */
function getLeadVariant(value: string): TextVariant {
  if (value.length <= MAX_FIGURE_LENGTH) return 'figure'
  return value.length <= MAX_HEADING_LENGTH ? 'heading' : 'row'
}

/** A total for each currency, and the number of wins without an amount. */
export function WinTotals({ wins, onSelect }: WinTotalsProps) {
  const unpricedCount = wins.filter(({ amount }) => amount === null).length
  const figures = [
    ...listCurrencyTotals(wins).map((total) => ({
      currency: total.currency,
      value: formatAmount(total.amount, total.currency),
      caption: `from ${formatCount(total.wins.length, 'win')}`,
    })),
    ...(unpricedCount > 0
      ? [{ currency: null, value: formatCount(unpricedCount, 'win'), caption: 'with no amount' }]
      : []),
  ]

  return figures.map(({ currency, value, caption }, index) => (
    <Touchable
      key={currency ?? 'unpriced'}
      aria-label={`${value} ${caption}`}
      onPress={() => onSelect(currency)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText
          variant={index === 0 ? getLeadVariant(value) : 'subheading'}
          color={index === 0 ? 'success' : 'textPrimary'}
          maxFontSizeMultiplier={1.3}
          style={styles.value}
        >
          {value}
        </AppText>
        <AppText variant="secondary">{caption}</AppText>
      </View>
      <Icon icon={ChevronRight} size={16} color="textSecondary" />
    </Touchable>
  ))
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.touchTarget,
    paddingHorizontal: CARD_INSET,
    paddingVertical: spacing.xs,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  value: { maxWidth: '100%' },
})
