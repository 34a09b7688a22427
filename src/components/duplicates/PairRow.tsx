import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { CheckMark } from '@/components/shared/content/CheckMark'
import { Icon } from '@/components/shared/content/Icon'
import { spacing } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import type { OpenPair, PairedContact } from '@/services/duplicates/duplicatePairs'
import { formatPosition } from '@/utils/contacts/contactLabels'
import { joinPresent } from '@/utils/text'

import { formatOrigin, formatReason } from './duplicateLabels'

type PairRowProps = {
  pair: OpenPair
  isChecked: boolean
  onCheck: (pairs: OpenPair[], isChecked: boolean) => void
  onOpen: (pair: OpenPair) => void
}

function formatDetail(contact: PairedContact): string {
  return joinPresent([formatPosition(contact) || contact.email, formatOrigin(contact)], ' · ')
}

export const PairRow = memo(function PairRow({ pair, isChecked, onCheck, onOpen }: PairRowProps) {
  const { isDesktop } = useBreakpoint()
  const contacts = [pair.contact, pair.otherContact]
  const names = `${pair.contact.name} and ${pair.otherContact.name}`
  const reason = formatReason(pair)
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={names}
        aria-checked={isChecked}
        onPress={() => onCheck([pair], !isChecked)}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isChecked} />
      </Touchable>
      <Touchable
        aria-label={`Compare ${names}. ${reason}. ${contacts.map(formatDetail).join('. ')}`}
        onPress={() => onOpen(pair)}
        style={styles.content}
      >
        <View style={styles.text}>
          <AppText variant="label">{reason}</AppText>
          <View style={isDesktop ? styles.columns : styles.stack}>
            {contacts.map((contact) => (
              <View key={contact.id} style={isDesktop && styles.column}>
                <AppText variant="row">{contact.name}</AppText>
                <AppText variant="secondary">{formatDetail(contact)}</AppText>
              </View>
            ))}
          </View>
        </View>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Touchable>
    </View>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { width: 44, alignItems: 'center', justifyContent: 'center', paddingLeft: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
  stack: { gap: spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
})
