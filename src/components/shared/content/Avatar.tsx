import { StyleSheet, Text, View } from 'react-native'

import { fonts, radii, tierColors } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import { resolveTone } from '@/utils/colors'
import { getInitials } from '@/utils/text'

type AvatarProps = { name: string; tier?: keyof typeof tierColors; size?: number }

export function Avatar({ name, tier = 'other', size = 42 }: AvatarProps) {
  const tone = resolveTone(useTheme(), tierColors[tier])
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: tone.background }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color: tone.foreground, fontSize: size / 3 }]}
      >
        {getInitials(name)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  initials: { fontFamily: fonts.bold },
})
