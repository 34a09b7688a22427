import Clock from 'lucide-react-native/icons/clock'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { LegalLinks } from '@/components/legal/LegalLinks'
import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { Wordmark } from '@/components/shared/content/Wordmark'
import { Notice } from '@/components/shared/feedback/Notice'
import { Screen } from '@/components/shared/layout/Screen'
import { ShortlistIllustration } from '@/components/signIn/ShortlistIllustration'
import { SignInSheet } from '@/components/signIn/SignInSheet'
import { spacing } from '@/constants/theme'
import { useSession } from '@/hooks/session/useSession'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'

export function SignInScreen({ accessory }: { accessory?: ReactNode }) {
  const { endReason } = useSession()
  const { isDesktop, isCompact } = useBreakpoint()
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  return (
    <Screen contentStyle={[styles.content, isDesktop && styles.desktopContent]}>
      <View role="main" style={[styles.main, !isDesktop && styles.fill]}>
        <View style={styles.wordmark}>
          <Wordmark size={24} />
        </View>
        <View style={styles.illustration}>
          <ShortlistIllustration />
        </View>
        <View style={styles.pitch}>
          <AppText variant="title" style={!isCompact && styles.largeTitle}>
            Keep the people you know close
          </AppText>
          <AppText color="textSecondary">
            A short list each morning: who to reach, why now, and the words to start with.
          </AppText>
        </View>
        <View style={styles.actions}>
          {endReason === 'accountDeleted' && (
            <Notice
              icon={Trash}
              text="Your account was deleted, and its data is erased from this device."
            />
          )}
          {endReason === 'expired' && (
            <Notice
              icon={Clock}
              color="tierWarm"
              text="You've been signed out. Sign in again and your unsent changes will sync."
            />
          )}
          <Button label="Sign in" hasArrow onPress={() => setIsSheetVisible(true)} />
          {accessory}
          <AppText variant="caption" style={styles.footnote}>
            New here? Signing in creates your account.
          </AppText>
          <LegalLinks />
        </View>
      </View>
      <SignInSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  desktopContent: { justifyContent: 'center', maxWidth: 460 },
  main: { gap: spacing.xl },
  fill: { flexGrow: 1 },
  wordmark: { flexDirection: 'row' },
  illustration: { flexGrow: 1, justifyContent: 'center' },
  pitch: { gap: spacing.sm },
  largeTitle: { fontSize: 34, lineHeight: 39, letterSpacing: -1.4 },
  actions: { gap: spacing.sm },
  footnote: { marginTop: spacing.xs, textAlign: 'center' },
})
