import { useNavigation } from '@react-navigation/native'

import { Button } from '@/components/shared/buttons/Button'
import type { ColorName } from '@/constants/theme'
import { useSheetSelection } from '@/hooks/week/useSheetSelection'
import type { CadenceCounts, CadenceStatus } from '@/services/week/cadenceGroups'

import { ChartLegend } from './ChartLegend'
import { CADENCE_GROUP_LABELS, KeyPeopleSheet } from './KeyPeopleSheet'
import { ShareChart } from './ShareChart'
import { CardMessage, WeekCard } from './WeekCard'

const STATUS_COLORS: [CadenceStatus, ColorName][] = [
  ['onCadence', 'success'],
  ['overdue', 'chartWarning'],
  ['untouched', 'chartNeutral'],
]

export function CadenceCard({ counts, today }: { counts: CadenceCounts; today: string }) {
  const navigation = useNavigation()
  const sheet = useSheetSelection<CadenceStatus>()
  const segments = STATUS_COLORS.map(([key, color]) => ({
    key,
    color,
    label: CADENCE_GROUP_LABELS[key],
    count: counts[key],
  }))

  function renderContent() {
    if (counts.onCadence > 0) {
      return (
        <ShareChart
          shape="ring"
          segments={segments}
          caption="top and warm contacts on cadence"
          onSelect={sheet.open}
        />
      )
    }
    if (counts.overdue + counts.untouched > 0) {
      return (
        <>
          <CardMessage
            title="Start with a hello"
            message="One message puts a top or warm contact on cadence, and starts this chart."
          />
          <ChartLegend segments={segments} onSelect={sheet.open} />
        </>
      )
    }
    return (
      <CardMessage
        title="Who matters most?"
        message="Pick your top and warm contacts to see how many you're in touch with."
      >
        <Button
          label="Pick your key people"
          variant="secondary"
          onPress={() => navigation.navigate('TierPicker')}
        />
      </CardMessage>
    )
  }

  return (
    <WeekCard label="Key people" period="Today">
      {renderContent()}
      {sheet.selection && (
        <KeyPeopleSheet {...sheet.control} group={sheet.selection} today={today} />
      )}
    </WeekCard>
  )
}
