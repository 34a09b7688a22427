import { PlanUsageSection } from '@/components/billing/PlanUsageSection'
import { AccountSection } from '@/components/settings/AccountSection'
import { DataSection } from '@/components/settings/DataSection'
import { PreferencesSection } from '@/components/settings/PreferencesSection'
import { ProfileSection } from '@/components/settings/ProfileSection'
import { ShortlistSection } from '@/components/settings/ShortlistSection'
import { Screen } from '@/components/shared/Screen'
import { ScreenTitle } from '@/components/shared/ScreenTitle'
import { SkeletonRows } from '@/components/shared/Skeleton'
import { StackHeader } from '@/components/shared/StackHeader'
import { SyncBanner } from '@/components/shared/SyncBanner'
import { ConnectedSourcesSection } from '@/components/sources/ConnectedSourcesSection'
import { useBreakpoint } from '@/hooks/useBreakpoint'
import { useUser } from '@/hooks/useUser'

export function SettingsScreen() {
  const user = useUser()
  const { isDesktop } = useBreakpoint()
  return (
    <Screen header={!isDesktop && <StackHeader title="Settings" />}>
      {isDesktop ? <ScreenTitle title="Settings" /> : <SyncBanner />}
      {user ? (
        <>
          <ProfileSection user={user} />
          <ShortlistSection user={user} />
          <PlanUsageSection />
          <ConnectedSourcesSection />
          <PreferencesSection user={user} />
        </>
      ) : (
        <SkeletonRows rowCount={4} />
      )}
      <DataSection />
      <AccountSection />
    </Screen>
  )
}
