import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { spacing } from '@/constants/theme'
import { usePhoneRegion } from '@/hooks/settings/usePhoneRegion'
import type { ComparedContact } from '@/services/duplicates/duplicatePairs'
import { formatBirthday } from '@/utils/contacts/birthdays'
import { TIER_LABELS } from '@/utils/contacts/cadence'
import { formatProfileUrl } from '@/utils/contacts/contactLabels'
import { formatPhoneNumber } from '@/utils/contacts/phoneNumbers'
import { formatCount } from '@/utils/text'

type ComparedField = {
  label: string
  format: (contact: ComparedContact, phoneRegion: string) => string | null
  /** A merge keeps only the target's value when both contacts have one. */
  isSingleValued?: boolean
}

const FIELDS: ComparedField[] = [
  { label: 'Company', format: ({ company }) => company, isSingleValued: true },
  { label: 'Title', format: ({ title }) => title, isSingleValued: true },
  { label: 'Email', format: ({ email }) => email },
  { label: 'Phone', format: ({ phone }, region) => phone && formatPhoneNumber(phone, region) },
  {
    label: 'Profile',
    format: ({ profileUrl }) => profileUrl && formatProfileUrl(profileUrl),
    isSingleValued: true,
  },
  {
    label: 'Birthday',
    format: ({ birthday }) => birthday && formatBirthday(birthday),
    isSingleValued: true,
  },
  { label: 'Tier', format: ({ tier }) => TIER_LABELS[tier] },
  {
    label: 'History',
    format: ({ touchCount }) => (touchCount ? formatCount(touchCount, 'touch', 'touches') : null),
  },
]

type ComparisonTableProps = { contacts: ComparedContact[]; targetId: string }

/** Lists the fields that either contact has, and strikes out the values that a merge drops. */
export function ComparisonTable({ contacts, targetId }: ComparisonTableProps) {
  const phoneRegion = usePhoneRegion()
  const targetIndex = contacts.findIndex(({ id }) => id === targetId)
  const rows = FIELDS.map((field) => ({
    ...field,
    values: contacts.map((contact) => field.format(contact, phoneRegion)),
  })).filter(({ values }) => values.some(Boolean))

  return (
    <RowGroup>
      {rows.map(({ label, values, isSingleValued }) => (
        <View key={label} style={styles.row}>
          <AppText variant="label">{label}</AppText>
          <View style={styles.values}>
            {values.map((value, index) => {
              const targetValue = values[targetIndex]
              const isDropped = isSingleValued && value && targetValue && value !== targetValue
              return <ComparedValue key={index} value={value} isDropped={Boolean(isDropped)} />
            })}
          </View>
        </View>
      ))}
    </RowGroup>
  )
}

function ComparedValue({ value, isDropped }: { value: string | null; isDropped: boolean }) {
  return (
    <AppText
      variant="secondary"
      color={value && !isDropped ? 'textPrimary' : 'textSecondary'}
      accessibilityLabel={isDropped ? `${value}, not kept in a merge` : undefined}
      style={[styles.value, isDropped && styles.dropped]}
    >
      {value || 'None'}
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
