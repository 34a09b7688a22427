import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/hooks/shared/useTheme'
import { resolveTone, type ToneColor } from '@/utils/colors'

type IconTileProps = { icon: LucideIcon; color?: ToneColor; size?: number }

export function IconTile({ icon: Glyph, color = 'tierOther', size = 38 }: IconTileProps) {
  const tone = resolveTone(useTheme(), color)
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.27) }
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: tone.overlay }]}>
      <Glyph size={Math.round(size * 0.46)} color={tone.foreground} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
})
