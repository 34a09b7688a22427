import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/shared/buttons/IconButton'
import { AppText } from '@/components/shared/content/AppText'
import { spacing } from '@/constants/theme'
import { useGoBack } from '@/hooks/navigation/useGoBack'

type StackHeaderProps = {
  title?: string
  /** Controls at the end of the header. */
  actions?: ReactNode
  /** Shows Close instead of Back. */
  isDismissible?: boolean
  /** Replaces going back, such as for the previous step of a wizard. */
  onBack?: () => void
}

export function StackHeader({ title, actions, isDismissible, onBack }: StackHeaderProps) {
  const goBack = useGoBack()
  return (
    <View style={styles.header}>
      <IconButton
        icon={isDismissible ? X : ChevronLeft}
        label={isDismissible ? 'Close' : 'Back'}
        onPress={onBack ?? goBack}
      />
      <View style={styles.title}>
        {title ? (
          <AppText variant="row" role="heading" aria-level={1} numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1, paddingLeft: spacing.xs },
})
