import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { UnsentChangesScreen } from '@/screens/UnsentChangesScreen'
import type { SyncParamList } from '@/types/navigation'

export const syncRoutes: RouteDefinitions<SyncParamList> = {
  UnsentChanges: {
    component: UnsentChangesScreen,
    path: 'unsent-changes',
    title: 'Unsent changes',
  },
}
