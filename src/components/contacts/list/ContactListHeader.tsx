import { StyleSheet, type TextInputProps, View } from 'react-native'

import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { spacing } from '@/constants/theme'
import type { ContactCriteriaState } from '@/hooks/contacts/useContactCriteria'
import type { ContactListState } from '@/hooks/contacts/useContactList'
import type { ContactFilter } from '@/services/contacts/listContacts'

import { ContactFilterRow } from './ContactFilterRow'
import { ContactListMenu } from './ContactListMenu'
import { ContactNotices } from './ContactNotices'
import { ContactSearchField } from './ContactSearchField'
import { formatResultCount } from './formatResultCount'

type ContactListHeaderProps = {
  state: ContactCriteriaState
  list: ContactListState
  searchFieldProps: TextInputProps
  isSelecting: boolean
  onStartSelection: () => void
}

function formatListCount(list: ContactListState, filter: ContactFilter): string | undefined {
  const { contacts, filteredCount, hasMore } = list
  if (!contacts || filteredCount === undefined) return undefined
  if (!filter.searchText.trim()) return formatResultCount(filteredCount, filter)
  return hasMore ? `${contacts.length}+ matches` : formatResultCount(contacts.length, filter)
}

export function ContactListHeader(props: ContactListHeaderProps) {
  const { state, list, isSelecting, onStartSelection } = props
  const { criteria } = state
  return (
    <View style={styles.header}>
      {!isSelecting && (
        <ScreenTitle
          title="Contacts"
          detail={formatListCount(list, criteria)}
          actions={
            <View style={styles.menu}>
              <ContactListMenu onStartSelection={onStartSelection} />
            </View>
          }
        />
      )}
      <ContactSearchField state={state} fieldProps={props.searchFieldProps} />
      <ContactFilterRow state={state} />
      {!isSelecting && !criteria.searchText && !criteria.isArchived && <ContactNotices />}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  menu: { marginLeft: -spacing.md, marginRight: -spacing.sm, marginBottom: -10 },
})
