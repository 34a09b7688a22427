import { useState } from 'react'

import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { SegmentedControl } from '@/components/shared/fields/SegmentedControl'
import { useAppearance } from '@/hooks/settings/useAppearance'
import { useUpdateUser } from '@/hooks/settings/useUpdateUser'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import {
  formatPhoneRegion,
  formatTimezone,
  PHONE_REGION_CHOICES,
  TIMEZONE_CHOICES,
} from '@/services/settings/regionChoices'
import type { RecordOf } from '@/types/records'
import { isTimezoneSupported } from '@/utils/time/dates'

import { ChoiceSheet } from './ChoiceSheet'
import { SettingControl } from './SettingControl'

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const

export function PreferencesSection({ user }: { user: RecordOf<'users'> }) {
  const { mutate: updateUser } = useUpdateUser()
  const { appearance, setAppearance } = useAppearance()
  const { showSnackbar } = useSnackbar()
  const [openSheet, setOpenSheet] = useState<'timezone' | 'phoneRegion' | null>(null)

  function saveTimezone(timezone: string) {
    if (isTimezoneSupported(timezone)) updateUser({ timezone })
    else showSnackbar("This device doesn't know that time zone. Choose one nearby.")
  }

  return (
    <Section label="Preferences">
      <RowGroup>
        <ListRow
          title="Time zone"
          trailing={formatTimezone(user.timezone)}
          hasChevron
          onPress={() => setOpenSheet('timezone')}
        />
        <ListRow
          title="Phone region"
          trailing={formatPhoneRegion(user.phoneRegion)}
          hasChevron
          onPress={() => setOpenSheet('phoneRegion')}
        />
        <SettingControl title="Appearance">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={setAppearance}
          />
        </SettingControl>
      </RowGroup>
      <ChoiceSheet
        isVisible={openSheet === 'timezone'}
        title="Time zone"
        subtitle="Your day and due dates follow it."
        searchLabel="Search cities or countries"
        choices={TIMEZONE_CHOICES}
        value={user.timezone}
        onSelect={saveTimezone}
        onClose={() => setOpenSheet(null)}
      />
      <ChoiceSheet
        isVisible={openSheet === 'phoneRegion'}
        title="Phone region"
        subtitle="For numbers without a country code."
        searchLabel="Search countries"
        choices={PHONE_REGION_CHOICES}
        value={user.phoneRegion}
        onSelect={(phoneRegion) => updateUser({ phoneRegion })}
        onClose={() => setOpenSheet(null)}
      />
    </Section>
  )
}
