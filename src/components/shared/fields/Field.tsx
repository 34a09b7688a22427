import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { spacing } from '@/constants/theme'
import { useAnnouncement } from '@/hooks/shared/useAnnouncement'

export type FieldProps = { label: string; hint?: string; error?: string }

/** The label above an input and the hint or error below it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error)
  return (
    <View style={styles.field}>
      <AppText variant="control" color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText variant="secondary" color="error" role="alert" style={styles.text}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="secondary" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: spacing.xs },
})
