import { useState } from 'react'

import { MeetingPromptSettingsRow } from '@/components/meetings/MeetingPromptSettingsRow'
import { ReminderSettingsRow } from '@/components/reminders/ReminderSettingsRow'
import { Button } from '@/components/shared/buttons/Button'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { OptionPicker } from '@/components/shared/fields/OptionPicker'
import { SegmentedControl } from '@/components/shared/fields/SegmentedControl'
import { SwitchRow } from '@/components/shared/fields/SwitchRow'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { TimeAwaySettingsRow } from '@/components/timeAway/TimeAwaySettingsRow'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useSourceConnections } from '@/hooks/imports/useSourceConnections'
import { useUpdateUser } from '@/hooks/settings/useUpdateUser'
import { buildDailyTouchRateQuery, formatDailyTouchRate } from '@/services/settings/dailyTouchRate'
import type { RecordOf } from '@/types/records'
import { formatHour } from '@/utils/time/dates'

import { SettingControl } from './SettingControl'

const SIZE_OPTIONS = [5, 6, 7, 8].map((size) => ({ value: size, label: String(size) }))
const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: formatHour(hour),
}))

export function ShortlistSection({ user }: { user: RecordOf<'users'> }) {
  const { mutate: updateUser } = useUpdateUser()
  const [hourSheet, setHourSheet] = useState({ isVisible: false, hour: user.shortlistHour })
  const closeHourSheet = () => setHourSheet({ ...hourSheet, isVisible: false })
  const { data: touchRate } = useLocalQuery(buildDailyTouchRateQuery())
  const hasCalendar = useSourceConnections().data?.some(({ kind }) => kind === 'calendar')

  function saveHour() {
    updateUser({ shortlistHour: hourSheet.hour })
    closeHourSheet()
  }

  return (
    <Section label="Daily shortlist" footnote="A new size or time applies from your next list.">
      <RowGroup>
        <SettingControl
          title="People a day"
          description={touchRate ? formatDailyTouchRate(touchRate, user.shortlistSize) : undefined}
        >
          <SegmentedControl
            label="People a day"
            options={SIZE_OPTIONS}
            value={user.shortlistSize}
            onChange={(shortlistSize) => updateUser({ shortlistSize })}
          />
        </SettingControl>
        <ListRow
          title="Shortlist time"
          trailing={formatHour(user.shortlistHour)}
          hasChevron
          onPress={() => setHourSheet({ isVisible: true, hour: user.shortlistHour })}
        />
        <ReminderSettingsRow />
        {hasCalendar && <MeetingPromptSettingsRow />}
        <SwitchRow
          title="Morning email"
          subtitle="Your list, sent to your inbox"
          value={user.isMorningEmailEnabled}
          onChange={(isMorningEmailEnabled) => updateUser({ isMorningEmailEnabled })}
        />
        <TimeAwaySettingsRow />
      </RowGroup>
      <Sheet
        isVisible={hourSheet.isVisible}
        title="Shortlist time"
        subtitle="When each day's list is ready."
        onClose={closeHourSheet}
        onSubmit={saveHour}
        footer={<Button label="Save" hasArrow onPress={saveHour} />}
      >
        <OptionPicker
          label="Hour"
          options={HOUR_OPTIONS}
          value={hourSheet.hour}
          onChange={(hour) => setHourSheet({ isVisible: true, hour })}
        />
      </Sheet>
    </Section>
  )
}
