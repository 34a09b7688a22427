import { PlanUsageSection } from '@/components/billing/PlanUsageSection'
import { LegalLinks } from '@/components/legal/LegalLinks'
import { AccountSection } from '@/components/settings/AccountSection'
import { DataSection } from '@/components/settings/DataSection'
import { PreferencesSection } from '@/components/settings/PreferencesSection'
import { ProfileSection } from '@/components/settings/ProfileSection'
import { ShortlistSection } from '@/components/settings/ShortlistSection'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { SyncBanner } from '@/components/shared/feedback/SyncBanner'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { ConnectedSourcesSection } from '@/components/sources/ConnectedSourcesSection'
import { useUser } from '@/hooks/settings/useUser'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'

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
      <LegalLinks />
    </Screen>
  )
}
