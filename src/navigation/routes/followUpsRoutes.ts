import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { FollowUpsScreen } from '@/screens/FollowUpsScreen'
import type { FollowUpsParamList } from '@/types/navigation'

export const followUpsRoutes: RouteDefinitions<FollowUpsParamList> = {
  FollowUps: { component: FollowUpsScreen, path: 'follow-ups', title: 'Follow-ups' },
}
