import { Screen } from '@/components/shared/Screen'
import { ScreenTitle } from '@/components/shared/ScreenTitle'
import { TabHeader } from '@/components/shared/TabHeader'

export function TodayScreen() {
  return (
    <Screen header={<TabHeader />}>
      <ScreenTitle title="Today" />
    </Screen>
  )
}
