import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { type ColorName, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import { resolveTone } from '@/utils/colors'

export type ListRowProps = {
  title: string
  titleColor?: ColorName
  subtitle?: string | null
  subtitleColor?: ColorName
  /** The line limit of the title and the subtitle. They wrap freely by default. */
  numberOfLines?: number
  leading?: ReactNode
  /** Static content at the end of the row. A string is shown as secondary text. */
  trailing?: ReactNode
  /** Controls at the end of the row. They sit outside the row's own press area. */
  actions?: ReactNode
  /** Shown below the subtitle. */
  children?: ReactNode
  onPress?: () => void
  hasChevron?: boolean
  isSelected?: boolean
  isDisabled?: boolean
  accessibilityLabel?: string
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, numberOfLines, trailing, actions, onPress } = props
  const theme = useTheme()
  const contentStyle = [styles.content, actions ? styles.beforeActions : undefined]

  const content = (
    <>
      {props.leading}
      <View style={styles.text}>
        <AppText variant="row" color={props.titleColor} numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color={props.subtitleColor} numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        ) : null}
        {props.children}
      </View>
      {typeof trailing === 'string' ? (
        <AppText variant="secondary" numberOfLines={2} style={styles.trailingText}>
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
      {props.hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  )

  return (
    <View
      style={[
        styles.row,
        props.isSelected && { backgroundColor: resolveTone(theme, 'primary').background },
      ]}
    >
      {onPress ? (
        <Touchable
          aria-label={props.accessibilityLabel}
          disabled={props.isDisabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  beforeActions: { paddingRight: spacing.sm },
  text: { flex: 1, gap: 1 },
  trailingText: { maxWidth: '45%', textAlign: 'right' },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
})
