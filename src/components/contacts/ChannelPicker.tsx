import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { fonts, radii, spacing } from '@/constants/theme'
import { TOUCH_CHANNELS } from '@/constants/touchChannels'
import { useTheme } from '@/hooks/shared/useTheme'
import type { TouchChannel } from '@/types/contacts'

type ChannelPickerProps = { value: TouchChannel; onChange: (channel: TouchChannel) => void }

const CHANNELS = Object.keys(TOUCH_CHANNELS) as TouchChannel[]

export function ChannelPicker({ value, onChange }: ChannelPickerProps) {
  const { colors } = useTheme()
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
    // Four to a row, or three where a label needs more room.
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    gap: 6,
    minWidth: 80,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  label: { fontFamily: fonts.medium },
})
