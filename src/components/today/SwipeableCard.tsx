import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import { type ReactNode, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable'

import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { type ColorName, spacing } from '@/constants/theme'

type SwipeableCardProps = { onMarkContacted: () => void; onSnooze: () => void; children: ReactNode }

function SwipeHint({ label, icon, color }: { label: string; icon: LucideIcon; color: ColorName }) {
  return (
    <View aria-hidden style={styles.hint}>
      <Icon icon={icon} size={22} color={color} />
      <AppText variant="control" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  )
}

/** Swipe right to mark contacted and left to snooze. The card springs back at once. */
export function SwipeableCard({ onMarkContacted, onSnooze, children }: SwipeableCardProps) {
  const swipeable = useRef<SwipeableMethods>(null)

  function completeSwipe(direction: SwipeDirection) {
    swipeable.current?.close()
    if (direction === SwipeDirection.RIGHT) onMarkContacted()
    else onSnooze()
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootFriction={4}
      leftThreshold={72}
      rightThreshold={72}
      containerStyle={styles.container}
      renderLeftActions={() => <SwipeHint label="Contacted" icon={Check} color="success" />}
      renderRightActions={() => <SwipeHint label="Snooze" icon={Clock} color="tierWarm" />}
      onSwipeableWillOpen={completeSwipe}
    >
      {children}
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  hint: { width: 104, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
})
