import { useIsFocused } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'

/** In a browser an inactive tab stays in the page, so its controls must leave the focus order. */
export function TabScene({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused()
  return (
    <View style={styles.scene} {...(Platform.OS === 'web' && { inert: !isFocused })}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
})
