import type { RouteDefinitions } from '@/navigation/routeDefinition'
import { ArchiveGroupsScreen } from '@/screens/ArchiveGroupsScreen'
import { ContactDetailScreen } from '@/screens/ContactDetailScreen'
import { ContactEditScreen } from '@/screens/ContactEditScreen'
import { QuickSortScreen } from '@/screens/QuickSortScreen'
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
  QuickSort: {
    component: QuickSortScreen,
    path: 'sort',
    title: 'Quick sort',
    // On iOS a swipe to the right anywhere would go back instead of choosing Warm.
    options: { fullScreenGestureEnabled: false },
  },
  ArchiveGroups: {
    component: ArchiveGroupsScreen,
    path: 'archive-groups',
    title: 'Archive in one step',
  },
}
