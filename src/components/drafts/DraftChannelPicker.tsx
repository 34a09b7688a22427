import { StyleSheet } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { RadioGroup } from '@/components/shared/fields/RadioGroup'
import { DRAFT_CHANNELS } from '@/constants/drafts'
import { fonts, layout, radii, spacing } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useTheme } from '@/hooks/shared/useTheme'
import type { DraftChannel } from '@/types/drafts'

const OPTIONS = (Object.keys(DRAFT_CHANNELS) as DraftChannel[]).map((value) => ({
  value,
  ...DRAFT_CHANNELS[value],
}))

type DraftChannelPickerProps = { value: DraftChannel; onChange: (channel: DraftChannel) => void }

/** The head of the editor's card. On a phone each label is below its icon, so that all five fit. */
export function DraftChannelPicker({ value, onChange }: DraftChannelPickerProps) {
  const { colors } = useTheme()
  const { isDesktop } = useBreakpoint()
  return (
    <RadioGroup
      label="Send by"
      options={OPTIONS}
      value={value}
      onChange={onChange}
      style={[styles.row, { backgroundColor: colors.surfaceMuted, borderColor: colors.outline }]}
      getOptionStyle={(isSelected) => [
        styles.option,
        isDesktop && styles.wideOption,
        isSelected && { backgroundColor: colors.textPrimary },
      ]}
      renderOption={({ label, icon }, isSelected) => {
        const color = isSelected ? 'background' : 'textSecondary'
        return (
          <>
            <Icon icon={icon} size={16} color={color} />
            <AppText
              variant={isDesktop ? 'control' : 'caption'}
              color={color}
              style={!isDesktop && styles.label}
            >
              {label}
            </AppText>
          </>
        )
      }}
    />
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs, borderBottomWidth: 1 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  wideOption: { flexDirection: 'row', gap: 6 },
  label: { fontFamily: fonts.semibold, fontSize: 11 },
})
