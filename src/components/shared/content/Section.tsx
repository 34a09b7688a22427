import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { SectionLabel } from '@/components/shared/content/SectionLabel'
import { spacing } from '@/constants/theme'

type SectionProps = { label: string; footnote?: string; children: ReactNode }

export function Section({ label, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      {children}
      {footnote ? (
        <AppText variant="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: spacing.xs },
  footnote: { paddingHorizontal: spacing.xs },
})
