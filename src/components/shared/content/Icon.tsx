import type { LucideIcon } from 'lucide-react-native'
import { memo } from 'react'
import { View } from 'react-native'

import type { ColorName } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName }

/** A decorative icon in a theme colour. The control around it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 18,
  color = 'textPrimary',
}: IconProps) {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  )
})
