import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { SettingsScreen } from '@/screens/SettingsScreen'
import type { SettingsParamList } from '@/types/navigation'

export const settingsRoutes: RouteDefinitions<SettingsParamList> = {
  Settings: { component: SettingsScreen, path: 'settings', title: 'Settings' },
}
