import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { SettingsScreen } from '@/screens/SettingsScreen'

export type SettingsParamList = {
  Settings: undefined
}

export const settingsRoutes: RouteDefinitions<SettingsParamList> = {
  Settings: { component: SettingsScreen, path: 'settings', title: 'Settings' },
}
