import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { ContactSuggestionsScreen } from '@/screens/ContactSuggestionsScreen'
import { MeetingBriefScreen } from '@/screens/MeetingBriefScreen'
import type { MeetingsParamList } from '@/types/navigation'

export const meetingsRoutes: RouteDefinitions<MeetingsParamList> = {
  MeetingBrief: { component: MeetingBriefScreen, path: 'meetings/:meetingId', title: 'Brief' },
  ContactSuggestions: {
    component: ContactSuggestionsScreen,
    path: 'suggested-people',
    title: 'Suggested people',
  },
}
