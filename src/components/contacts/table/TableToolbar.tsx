import { StyleSheet, type TextInputProps, View } from 'react-native'

import { ContactFilters } from '@/components/contacts/list/ContactFilters'
import { ContactListMenu } from '@/components/contacts/list/ContactListMenu'
import { ContactNotices } from '@/components/contacts/list/ContactNotices'
import { ContactSearchField } from '@/components/contacts/list/ContactSearchField'
import { formatResultCount } from '@/components/contacts/list/formatResultCount'
import { AppText } from '@/components/shared/content/AppText'
import { spacing } from '@/constants/theme'
import type { ContactCriteriaState } from '@/hooks/contacts/useContactCriteria'

type TableToolbarProps = {
  state: ContactCriteriaState
  rowCount: number | undefined
  searchFieldProps: TextInputProps
}

export function TableToolbar({ state, rowCount, searchFieldProps }: TableToolbarProps) {
  return (
    <>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <AppText variant="title">Contacts</AppText>
          <AppText variant="secondary" role="status">
            {rowCount === undefined ? '' : formatResultCount(rowCount, state.criteria)}
          </AppText>
        </View>
        <View style={[styles.wrappingRow, styles.notices]}>
          <ContactNotices />
        </View>
        <ContactListMenu />
      </View>
      <View style={styles.wrappingRow}>
        <View style={styles.search}>
          <ContactSearchField state={state} fieldProps={searchFieldProps} />
        </View>
        <ContactFilters state={state} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md, minWidth: 240 },
  notices: { flex: 1, justifyContent: 'flex-end' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  search: { flexGrow: 1, flexBasis: 200, maxWidth: 380 },
})
