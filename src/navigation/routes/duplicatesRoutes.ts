import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { DuplicateReviewScreen } from '@/screens/DuplicateReviewScreen'
import type { DuplicatesParamList } from '@/types/navigation'

export const duplicatesRoutes: RouteDefinitions<DuplicatesParamList> = {
  DuplicateReview: { component: DuplicateReviewScreen, path: 'duplicates', title: 'Duplicates' },
}
