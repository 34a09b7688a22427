import { StyleSheet } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { spacing } from '@/constants/theme'

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText variant="label" role="heading" aria-level={2} style={styles.label}>
      {children}
    </AppText>
  )
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs },
})
