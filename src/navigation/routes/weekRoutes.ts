import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { WeekScreen } from '@/screens/WeekScreen'
import type { WeekParamList } from '@/types/navigation'

export const weekRoutes: RouteDefinitions<WeekParamList> = {
  Week: { component: WeekScreen, path: 'week', title: 'Your week' },
}
