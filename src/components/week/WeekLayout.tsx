import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/constants/theme'

type CardName = 'reach' | 'wins' | 'cadence' | 'cold' | 'followUps' | 'ahead' | 'activity'

const PHONE_ORDER: CardName[] = [
  'reach',
  'wins',
  'cadence',
  'cold',
  'followUps',
  'ahead',
  'activity',
]

const GRID_ROWS: CardName[][] = [
  ['reach', 'cadence'],
  ['wins', 'followUps'],
  ['cold', 'ahead', 'activity'],
]

const DOUBLE_WIDTH_CARDS: CardName[] = ['reach', 'wins']

type WeekLayoutProps = {
  cards?: Partial<Record<CardName, ReactNode>>
  /** Stands in for each card that `cards` lacks. */
  placeholder: ReactNode
  isWide: boolean
}

/** One column, or a grid of three. */
export function WeekLayout({ cards, placeholder, isWide }: WeekLayoutProps) {
  const getCard = (name: CardName) => cards?.[name] ?? placeholder
  if (!isWide) return PHONE_ORDER.map((name) => <View key={name}>{getCard(name)}</View>)
  return GRID_ROWS.map((names) => (
    <View key={names[0]} style={styles.row}>
      {names.map((name) => (
        <View key={name} style={DOUBLE_WIDTH_CARDS.includes(name) ? styles.double : styles.single}>
          {getCard(name)}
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
