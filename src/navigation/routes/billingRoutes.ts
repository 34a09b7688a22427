import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { ActiveContactsScreen } from '@/screens/ActiveContactsScreen'
import { PaywallScreen } from '@/screens/PaywallScreen'
import type { BillingParamList } from '@/types/navigation'

export const billingRoutes: RouteDefinitions<BillingParamList> = {
  Paywall: {
    component: PaywallScreen,
    path: 'upgrade',
    title: 'Warmlist Pro',
    options: { animation: 'slide_from_bottom' },
  },
  ActiveContacts: {
    component: ActiveContactsScreen,
    path: 'active-contacts',
    title: 'Active contacts',
  },
}
