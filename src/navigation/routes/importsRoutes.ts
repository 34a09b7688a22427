import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { ConnectAccountScreen } from '@/screens/ConnectAccountScreen'
import { ImportCalendarScreen } from '@/screens/ImportCalendarScreen'
import { ImportFileScreen } from '@/screens/ImportFileScreen'
import { ImportHistoryScreen } from '@/screens/ImportHistoryScreen'
import { ImportPhoneScreen } from '@/screens/ImportPhoneScreen'
import { ImportResultScreen } from '@/screens/ImportResultScreen'
import { OnboardingScreen } from '@/screens/OnboardingScreen'
import { SourcesScreen } from '@/screens/SourcesScreen'
import { TierPickerScreen } from '@/screens/TierPickerScreen'
import type { ImportsParamList } from '@/types/navigation'

export const importsRoutes: RouteDefinitions<ImportsParamList> = {
  Onboarding: { component: OnboardingScreen, path: 'welcome', title: 'Welcome' },
  Sources: { component: SourcesScreen, path: 'sources', title: 'Sources' },
  ImportFile: { component: ImportFileScreen, path: 'sources/file/:origin', title: 'Import a file' },
  ImportPhone: { component: ImportPhoneScreen, path: 'sources/phone', title: 'Phone contacts' },
  ImportCalendar: {
    component: ImportCalendarScreen,
    path: 'sources/calendar/:method',
    title: 'Connect a calendar',
  },
  ConnectAccount: {
    component: ConnectAccountScreen,
    path: 'sources/account/:kind',
    title: 'Connect an account',
  },
  ImportResult: { component: ImportResultScreen, path: 'imports/:importId', title: 'Import' },
  ImportHistory: { component: ImportHistoryScreen, path: 'imports', title: 'Import history' },
  TierPicker: { component: TierPickerScreen, path: 'key-people', title: 'Pick your key people' },
}
