import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { memo, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { ChipRow } from '@/components/shared/buttons/Chip'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { spacing } from '@/constants/theme'
import type { ContactCriteriaState } from '@/hooks/contacts/useContactCriteria'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'

import { ContactFilters } from './ContactFilters'

/** On a phone the chips scroll, since a second line would push the list down. */
function FilterChipRow({ children }: { children: ReactNode }) {
  const { isDesktop } = useBreakpoint()
  if (isDesktop) return <ChipRow>{children}</ChipRow>
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolledChips}
    >
      {children}
    </ScrollView>
  )
}

/** The list's filters and its sort button. */
export const ContactFilterRow = memo(function ContactFilterRow({
  state,
}: {
  state: ContactCriteriaState
}) {
  const isSortedByName = state.criteria.sortKey === 'name'
  const sortKey = isSortedByName ? 'dueDate' : 'name'
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <FilterChipRow>
          <ContactFilters state={state} />
        </FilterChipRow>
      </View>
      <IconButton
        icon={isSortedByName ? CalendarClock : ArrowDownAZ}
        label={isSortedByName ? 'Sort by due date' : 'Sort by name'}
        variant="plain"
        color="textPrimary"
        onPress={() => state.updateCriteria({ sortKey, isDescending: false })}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginVertical: -spacing.xs,
    marginRight: -spacing.sm,
  },
  // The padding keeps the chips' hit slop inside the scroll view, which clips it.
  scroller: { marginVertical: -spacing.xs },
  scrolledChips: { gap: spacing.sm, paddingVertical: spacing.xs },
  chips: { flex: 1, paddingVertical: spacing.xs },
})
