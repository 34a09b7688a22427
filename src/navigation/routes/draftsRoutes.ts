import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { DraftScreen } from '@/screens/DraftScreen'
import { TemplatesScreen } from '@/screens/TemplatesScreen'
import type { DraftsParamList } from '@/types/navigation'

export const draftsRoutes: RouteDefinitions<DraftsParamList> = {
  Draft: { component: DraftScreen, path: 'contacts/:contactId/draft', title: 'Draft' },
  Templates: { component: TemplatesScreen, path: 'templates', title: 'Templates' },
}
