import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { fonts, radii, spacing } from '@/constants/theme'
import { TOUCH_CHANNELS } from '@/constants/touchChannels'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useTheme } from '@/hooks/shared/useTheme'
import type { TouchChannel } from '@/types/contacts'

type ChannelPickerProps = { value: TouchChannel; onChange: (channel: TouchChannel) => void }

const CHANNELS = Object.keys(TOUCH_CHANNELS) as TouchChannel[]

export function ChannelPicker({ value, onChange }: ChannelPickerProps) {
  const { colors } = useTheme()
  const { isCompact } = useBreakpoint()
  return (
    <View role="radiogroup" aria-label="How you were in touch" style={styles.row}>
      {CHANNELS.map((channel) => {
        const { label, icon } = TOUCH_CHANNELS[channel]
        const isSelected = channel === value
        const contentColor = isSelected ? 'background' : 'textPrimary'
        return (
          <Touchable
            key={channel}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(channel)}
            style={[
              styles.option,
              !isCompact && styles.equalWidth,
              isSelected
                ? { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary }
                : { backgroundColor: colors.surface, borderColor: colors.outline },
            ]}
          >
            <Icon icon={icon} size={20} color={contentColor} />
            <AppText variant="caption" color={contentColor} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    minWidth: 48,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  equalWidth: { flexBasis: 0 },
  label: { fontFamily: fonts.medium },
})
