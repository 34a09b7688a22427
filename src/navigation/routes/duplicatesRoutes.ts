import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { DuplicateReviewScreen } from '@/screens/DuplicateReviewScreen'

export type DuplicatesParamList = {
  DuplicateReview: undefined
}

export const duplicatesRoutes: RouteDefinitions<DuplicatesParamList> = {
  DuplicateReview: { component: DuplicateReviewScreen, path: 'duplicates', title: 'Duplicates' },
}
