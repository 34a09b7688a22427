import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { UnsentChangesScreen } from '@/screens/UnsentChangesScreen'

export type SyncParamList = {
  UnsentChanges: undefined
}

export const syncRoutes: RouteDefinitions<SyncParamList> = {
  UnsentChanges: {
    component: UnsentChangesScreen,
    path: 'unsent-changes',
    title: 'Unsent changes',
  },
}
