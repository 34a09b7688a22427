import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { spacing } from '@/constants/theme'
import { usePhoneRegion } from '@/hooks/settings/usePhoneRegion'
import {
  type ComparedContacts,
  type ComparisonRow,
  listComparisonRows,
} from '@/services/duplicates/comparison'
import type { Contact } from '@/types/contacts'

const MAX_LINE_COUNT = 6

type ComparisonTableProps = { contacts: ComparedContacts; target: Contact }

/** Lists the fields that either contact has, and strikes out the values that a merge drops. */
export function ComparisonTable({ contacts, target }: ComparisonTableProps) {
  const phoneRegion = usePhoneRegion()
  return (
    <RowGroup>
      {listComparisonRows(contacts, target, phoneRegion).map(({ label, cells }) => (
        <View key={label} style={styles.row}>
          <AppText variant="label">{label}</AppText>
          <View style={styles.values}>
            {cells.map((cell, index) => (
              <ComparedValue key={index} {...cell} />
            ))}
          </View>
        </View>
      ))}
    </RowGroup>
  )
}

function ComparedValue({ text, isDropped }: ComparisonRow['cells'][number]) {
  return (
    <AppText
      variant="secondary"
      color={text && !isDropped ? 'textPrimary' : 'textSecondary'}
      numberOfLines={MAX_LINE_COUNT}
      accessibilityLabel={isDropped ? `${text}, not kept in a merge` : undefined}
      style={[styles.value, isDropped && styles.dropped]}
    >
      {text || 'None'}
    </AppText>
  )
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
  // The gap lines the second column up with the text of the second contact card.
  values: { flexDirection: 'row', gap: spacing.xxl },
  value: { flex: 1, minWidth: 0 },
  dropped: { textDecorationLine: 'line-through' },
})
