import { type ReactNode, useDeferredValue } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/constants/theme'

export type CardName = 'reach' | 'wins' | 'cadence' | 'cold' | 'followUps' | 'ahead' | 'activity'

const PHONE_ORDER: CardName[] = [
  'reach',
  'wins',
  'cadence',
  'cold',
  'followUps',
  'ahead',
  'activity',
]

/** The cards that fill a phone's screen. The others render after the first paint. */
const FIRST_PHONE_CARDS = PHONE_ORDER.slice(0, 3)

const GRID_ROWS: CardName[][] = [
  ['reach', 'cadence'],
  ['wins', 'followUps'],
  ['cold', 'ahead', 'activity'],
]

const DOUBLE_WIDTH_CARDS: CardName[] = ['reach', 'wins']

type WeekLayoutProps = { cards: Record<CardName, ReactNode>; isWide: boolean }

/** One column, or a grid of three. */
export function WeekLayout({ cards, isWide }: WeekLayoutProps) {
  const phoneCardNames = useDeferredValue(PHONE_ORDER, FIRST_PHONE_CARDS)
  if (!isWide) return phoneCardNames.map((name) => <View key={name}>{cards[name]}</View>)
  return GRID_ROWS.map((names) => (
    <View key={names[0]} style={styles.row}>
      {names.map((name) => (
        <View key={name} style={DOUBLE_WIDTH_CARDS.includes(name) ? styles.double : styles.single}>
          {cards[name]}
        </View>
      ))}
    </View>
  ))
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  single: { flexGrow: 1, flexBasis: 0 },
  // The basis stands for the gap between the two columns that it spans.
  double: { flexGrow: 2, flexBasis: spacing.md },
})
