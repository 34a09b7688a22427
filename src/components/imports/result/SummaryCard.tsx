import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { spacing } from '@/constants/theme'

type SummaryCardProps = {
  title: string
  message: string
  /** The buttons. */
  children: ReactNode
}

/** Something that the import left out, and what the user can do about it. */
export function SummaryCard({ title, message, children }: SummaryCardProps) {
  return (
    <Card style={styles.card}>
      <AppText variant="row">{title}</AppText>
      <AppText variant="secondary">{message}</AppText>
      <ButtonRow>{children}</ButtonRow>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } })
