import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { type ColorName, radii, spacing } from '@/constants/theme'
import { useAnnouncement } from '@/hooks/shared/useAnnouncement'
import { useTheme } from '@/hooks/shared/useTheme'
import { resolveTone } from '@/utils/colors'

type NoticeProps = {
  icon: LucideIcon
  text: string
  /** Tints the notice. `error` also announces it to screen readers. */
  color?: ColorName
  numberOfLines?: number
  /** A control at the end of the notice. */
  action?: ReactNode
  /** Spans the notice below the text. */
  footer?: ReactNode
}

/** A tinted line of information with an icon: a signal, a quoted note, a warning or an error. */
export function Notice({ icon, text, color, numberOfLines, action, footer }: NoticeProps) {
  const theme = useTheme()
  useAnnouncement(color === 'error' ? text : undefined)
  const tone = color && resolveTone(theme, color)
  const backgroundColor = tone?.background ?? theme.colors.surfaceMuted
  // The tint alone is too close to the page's colour to show on it.
  const borderColor = tone?.overlay ?? backgroundColor
  return (
    <View style={[styles.notice, { backgroundColor, borderColor }]}>
      <View style={styles.message}>
        <Icon icon={icon} size={17} color={color ?? 'textSecondary'} />
        <AppText
          variant="secondary"
          color="textPrimary"
          role={color === 'error' ? 'alert' : undefined}
          numberOfLines={numberOfLines}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
      {action}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    // With less room than this, the action moves below the text.
    flexBasis: 160,
    minWidth: 0,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
  },
  text: { flex: 1, minWidth: 0 },
  footer: { width: '100%', paddingHorizontal: spacing.md, paddingBottom: spacing.md },
})
