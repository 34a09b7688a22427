import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { ContactDetailScreen } from '@/screens/ContactDetailScreen'
import { ContactEditScreen } from '@/screens/ContactEditScreen'
import { TagsScreen } from '@/screens/TagsScreen'

export type ContactsParamList = {
  ContactDetail: { contactId: string }
  ContactEdit: { contactId?: string } | undefined
  Tags: undefined
}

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
