import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { DraftScreen } from '@/screens/DraftScreen'

export type DraftsParamList = {
  Draft: { contactId: string; signalId?: string }
}

export const draftsRoutes: RouteDefinitions<DraftsParamList> = {
  Draft: { component: DraftScreen, path: 'contacts/:contactId/draft', title: 'Draft' },
}
