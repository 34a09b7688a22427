import { useNavigation } from '@react-navigation/native'
import Archive from 'lucide-react-native/icons/archive'
import Download from 'lucide-react-native/icons/download'
import GalleryVerticalEnd from 'lucide-react-native/icons/gallery-vertical-end'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Merge from 'lucide-react-native/icons/merge'
import Tags from 'lucide-react-native/icons/tags'
import { StyleSheet, View } from 'react-native'

import { AllowanceNotice } from '@/components/billing/AllowanceNotice'
import { SearchField } from '@/components/shared/fields/SearchField'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { ActionMenu } from '@/components/shared/overlays/ActionMenu'
import { UnsortedNotice } from '@/components/triage/UnsortedNotice'
import { spacing } from '@/constants/theme'
import type { ContactListState } from '@/hooks/contacts/useContactList'
import { formatCount } from '@/utils/text'

import { ContactFilters } from './ContactFilters'
import { DuplicatesNotice } from './DuplicatesNotice'

type ContactListHeaderProps = {
  list: ContactListState
  isSelecting: boolean
  onStartSelection: () => void
}

function formatResultCount(list: ContactListState): string | undefined {
  const { criteria, contacts, filteredCount, hasMore } = list
  if (!contacts || filteredCount === undefined) return undefined
  if (!criteria.searchText.trim()) {
    return criteria.isArchived
      ? formatCount(filteredCount, 'archived', 'archived')
      : formatCount(filteredCount, 'person', 'people')
  }
  return hasMore ? `${contacts.length}+ matches` : formatCount(contacts.length, 'match', 'matches')
}

export function ContactListHeader({ list, isSelecting, onStartSelection }: ContactListHeaderProps) {
  const navigation = useNavigation()
  const { criteria, updateCriteria } = list
  const menuActions = [
    { label: 'Select contacts', icon: ListChecks, onPress: onStartSelection },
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
    <View style={styles.header}>
      {!isSelecting && (
        <ScreenTitle
          title="Contacts"
          detail={formatResultCount(list)}
          actions={
            <View style={styles.menu}>
              <ActionMenu
                title="Contacts"
                label="Contact list actions"
                variant="plain"
                actions={menuActions}
              />
            </View>
          }
        />
      )}
      <SearchField
        label="Search names, companies, notes"
        value={criteria.searchText}
        onChangeText={(searchText) => updateCriteria({ searchText })}
      />
      <ContactFilters criteria={criteria} locations={list.locations} onChange={updateCriteria} />
      {!isSelecting && !criteria.searchText && !criteria.isArchived && (
        <>
          <UnsortedNotice />
          <DuplicatesNotice />
          <AllowanceNotice limit="contacts" />
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  menu: { marginLeft: -spacing.md, marginRight: -spacing.sm, marginBottom: -10 },
})
