import { StyleSheet } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { RadioGroup } from '@/components/shared/fields/RadioGroup'
import { fonts, radii, spacing } from '@/constants/theme'
import { TOUCH_CHANNELS } from '@/constants/touchChannels'
import { useTheme } from '@/hooks/shared/useTheme'
import type { TouchChannel } from '@/types/contacts'

type ChannelPickerProps = { value: TouchChannel; onChange: (channel: TouchChannel) => void }

const OPTIONS = (Object.keys(TOUCH_CHANNELS) as TouchChannel[]).map((value) => ({
  value,
  ...TOUCH_CHANNELS[value],
}))

export function ChannelPicker({ value, onChange }: ChannelPickerProps) {
  const { colors } = useTheme()
  return (
    <RadioGroup
      label="How you were in touch"
      options={OPTIONS}
      value={value}
      onChange={onChange}
      style={styles.row}
      getOptionStyle={(isSelected) => [
        styles.option,
        isSelected
          ? { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary }
          : { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
      renderOption={({ label, icon }, isSelected) => {
        const color = isSelected ? 'background' : 'textPrimary'
        return (
          <>
            <Icon icon={icon} size={20} color={color} />
            <AppText variant="caption" color={color} style={styles.label}>
              {label}
            </AppText>
          </>
        )
      }}
    />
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
