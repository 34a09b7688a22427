import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { layout, spacing } from '@/constants/theme'

/** The horizontal padding of a ListRow, with which the rest of a card aligns. */
export const CARD_INSET = 14

type WeekCardProps = {
  label: string
  /** The span of time that the card covers. "See all" replaces it. */
  period?: string
  onSeeAll?: () => void
  children: ReactNode
}

export function WeekCard({ label, period, onSeeAll, children }: WeekCardProps) {
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" role="heading" aria-level={2} style={styles.label}>
          {label}
        </AppText>
        {onSeeAll ? (
          <Button
            label="See all"
            accessibilityLabel={`See all: ${label}`}
            variant="quiet"
            onPress={onSeeAll}
          />
        ) : (
          <AppText variant="caption" style={styles.period}>
            {period}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  )
}

type CardMessageProps = { title: string; message: string; children?: ReactNode }

/** The content of a card that has no figure yet. `children` is its action. */
export function CardMessage({ title, message, children }: CardMessageProps) {
  return (
    <View style={styles.message}>
      <AppText variant="subheading">{title}</AppText>
      <AppText color="textSecondary">{message}</AppText>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingBottom: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.touchTarget,
    paddingLeft: CARD_INSET,
    paddingRight: 2,
  },
  label: { flex: 1 },
  period: { flexShrink: 1, paddingHorizontal: spacing.md },
  message: { gap: spacing.xs, paddingHorizontal: CARD_INSET, paddingBottom: spacing.md },
  action: { alignItems: 'flex-start', marginTop: spacing.sm },
})
