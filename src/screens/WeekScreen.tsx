import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { FirstContactButtons } from '@/components/contacts/FirstContactButtons'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { MissingRecordState } from '@/components/shared/feedback/MissingRecordState'
import { SyncBanner } from '@/components/shared/feedback/SyncBanner'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { WeekCards } from '@/components/week/WeekCards'
import { WeekSkeleton } from '@/components/week/WeekSkeleton'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useWeekContext, useWeekSummary } from '@/hooks/week/useWeekSummary'
import { formatWeekRange } from '@/services/week/weekLabels'

/** From this window width, each of three columns is as wide as a small phone's card. */
const GRID_BREAKPOINT = 1140
const GRID_MAX_WIDTH = 1280

export function WeekScreen() {
  const { isDesktop } = useBreakpoint()
  const { width, fontScale } = useWindowDimensions()
  const isWide = width / fontScale >= GRID_BREAKPOINT
  const context = useWeekContext()
  const query = useWeekSummary(context)
  const range = formatWeekRange(context.weekStartDate, context.today)

  const phoneHeader = (
    <>
      <StackHeader title="Your week" />
      <SyncBanner />
    </>
  )

  return (
    <Screen header={!isDesktop && phoneHeader} contentStyle={isWide && styles.grid}>
      {isDesktop && <ScreenTitle overline={range} title="Your week" />}
      {query.data && !query.error ? (
        <WeekCards summary={query.data} isWide={isWide} />
      ) : (
        <MissingRecordState query={query} skeleton={<WeekSkeleton isWide={isWide} />}>
          <EmptyState
            icon={ChartColumn}
            title="Your week starts with people"
            message="Add a few, and see here who you've reached, who's going cold and the work they bring."
          >
            <FirstContactButtons />
          </EmptyState>
        </MissingRecordState>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  grid: { maxWidth: GRID_MAX_WIDTH },
})
