import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { IconTile } from '@/components/shared/content/IconTile'
import { type ColorName, spacing } from '@/constants/theme'

type EmptyStateProps = {
  icon: LucideIcon
  title: string
  message?: string
  color?: ColorName
  /** The buttons. */
  children?: ReactNode
}

/** Fills the free space of a screen that is empty, locked, or refused a permission. */
export function EmptyState({
  icon,
  title,
  message,
  color = 'accentText',
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} color={color} size={64} />
      <View style={styles.text}>
        <AppText variant="heading" role="heading" aria-level={2} style={styles.centered}>
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" style={styles.centered}>
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { gap: 6, maxWidth: 360 },
  centered: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, gap: spacing.sm, marginTop: spacing.xs },
})
