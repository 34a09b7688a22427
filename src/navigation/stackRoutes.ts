import type { RouteDefinition } from '@/navigation/routeDefinition'
import { billingRoutes } from '@/navigation/routes/billingRoutes'
import { contactsRoutes } from '@/navigation/routes/contactsRoutes'
import { draftsRoutes } from '@/navigation/routes/draftsRoutes'
import { duplicatesRoutes } from '@/navigation/routes/duplicatesRoutes'
import { followUpsRoutes } from '@/navigation/routes/followUpsRoutes'
import { importsRoutes } from '@/navigation/routes/importsRoutes'
import { meetingsRoutes } from '@/navigation/routes/meetingsRoutes'
import { notesRoutes } from '@/navigation/routes/notesRoutes'
import { settingsRoutes } from '@/navigation/routes/settingsRoutes'
import { syncRoutes } from '@/navigation/routes/syncRoutes'
import { weekRoutes } from '@/navigation/routes/weekRoutes'
import type { RootParamList } from '@/types/navigation'

/** The screens that open above the tabs. */
export const stackRoutes = Object.entries({
  ...billingRoutes,
  ...contactsRoutes,
  ...draftsRoutes,
  ...duplicatesRoutes,
  ...followUpsRoutes,
  ...importsRoutes,
  ...meetingsRoutes,
  ...notesRoutes,
  ...settingsRoutes,
  ...syncRoutes,
  ...weekRoutes,
}) as [keyof RootParamList, RouteDefinition][]
