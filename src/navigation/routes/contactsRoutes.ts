import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { ContactDetailScreen } from '@/screens/ContactDetailScreen'
import { ContactEditScreen } from '@/screens/ContactEditScreen'
import { TagsScreen } from '@/screens/TagsScreen'
import type { ContactsParamList } from '@/types/navigation'

export const contactsRoutes: RouteDefinitions<ContactsParamList> = {
  ContactDetail: { component: ContactDetailScreen, path: 'contacts/:contactId', title: 'Contact' },
  ContactEdit: {
    component: ContactEditScreen,
    path: 'edit-contact/:contactId?',
    title: 'Edit contact',
    options: { animation: 'slide_from_bottom' },
  },
  Tags: { component: TagsScreen, path: 'tags', title: 'Tags' },
}
