import { type ReactNode, type Ref, useState } from 'react'
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native'

import { useRepeatedPressCheck } from '@/hooks/shared/useRepeatedPressCheck'
import { useTheme } from '@/hooks/shared/useTheme'
import { createThemedStyles } from '@/utils/createThemedStyles'

export type TouchableProps = Omit<PressableProps, 'children' | 'style'> & {
  children: ReactNode
  style?: StyleProp<ViewStyle>
  ref?: Ref<View>
  /** Acts on each press of a double tap, as a stepper must. Roles other than button always do. */
  isRepeatable?: boolean
}

const SPACE_ACTIVATED_ROLES: (Role | undefined)[] = ['checkbox', 'radio', 'switch', 'tab']

/** react-native-web presses only buttons with the space bar; WAI-ARIA expects these roles too. */
function getSpaceKeyProps({ role, onPress }: Pick<PressableProps, 'role' | 'onPress'>) {
  if (Platform.OS !== 'web' || !SPACE_ACTIVATED_ROLES.includes(role)) return {}
  return {
    onKeyDown: (event: GestureResponderEvent & { key: string }) => {
      if (event.key !== ' ') return
      event.preventDefault()
      onPress?.(event)
    },
  }
}

/** The base of every control: a Pressable with pressed, hover, focus and disabled states. */
export function Touchable(props: TouchableProps) {
  const {
    children,
    style,
    disabled,
    role = 'button',
    onPress,
    isRepeatable = role !== 'button',
    ...pressableProps
  } = props
  const isRepeatedPress = useRepeatedPressCheck(props['aria-label'])
  const themedStyles = getThemedStyles(useTheme())
  const [isHovered, setIsHovered] = useState(false)

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) => {
        if (isRepeatable || !isRepeatedPress(event)) onPress?.(event)
      }}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        styles.base,
        themedStyles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...(!disabled && getSpaceKeyProps(props))}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || isHovered) && !disabled && (
            <View
              style={[
                styles.stateLayer,
                themedStyles.stateLayer,
                { borderRadius: StyleSheet.flatten(style)?.borderRadius },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  )
}

const getThemedStyles = createThemedStyles(({ colors }) => ({
  base: { outlineColor: colors.accentText },
  stateLayer: { backgroundColor: colors.textSecondary },
}))

const styles = StyleSheet.create({
  // Inset, so that a card's clipped corners do not hide the keyboard focus ring.
  base: { outlineOffset: -2 },
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.45 },
  stateLayer: { position: 'absolute', inset: 0, opacity: 0.1, pointerEvents: 'none' },
})
