import { useNavigation } from '@react-navigation/native'
import Archive from 'lucide-react-native/icons/archive'
import Download from 'lucide-react-native/icons/download'
import GalleryVerticalEnd from 'lucide-react-native/icons/gallery-vertical-end'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Merge from 'lucide-react-native/icons/merge'
import Tags from 'lucide-react-native/icons/tags'
import { memo } from 'react'

import { ActionMenu } from '@/components/shared/overlays/ActionMenu'

type ContactListMenuProps = {
  /** Omitted by the table, whose rows always have checkboxes. */
  onStartSelection?: () => void
}

export const ContactListMenu = memo(function ContactListMenu(props: ContactListMenuProps) {
  const { onStartSelection } = props
  const navigation = useNavigation()
  const actions = [
    ...(onStartSelection
      ? [{ label: 'Select contacts', icon: ListChecks, onPress: onStartSelection }]
      : []),
    {
      label: 'Quick sort',
      icon: GalleryVerticalEnd,
      onPress: () => navigation.navigate('QuickSort'),
    },
    {
      label: 'Archive businesses and more',
      icon: Archive,
      onPress: () => navigation.navigate('ArchiveGroups'),
    },
    { label: 'Manage tags', icon: Tags, onPress: () => navigation.navigate('Tags') },
    {
      label: 'Merge duplicates',
      icon: Merge,
      onPress: () => navigation.navigate('DuplicateReview'),
    },
    { label: 'Import contacts', icon: Download, onPress: () => navigation.navigate('Sources') },
  ]
  return (
    <ActionMenu title="Contacts" label="Contact list actions" variant="plain" actions={actions} />
  )
})
