import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Avatar } from '@/components/shared/content/Avatar'
import { Icon } from '@/components/shared/content/Icon'
import { radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import type { Contact } from '@/types/contacts'

import { formatOrigin } from './duplicateLabels'

type ContactChoiceProps = { contact: Contact; isSelected: boolean; onSelect: () => void }

/** One side of a pair. The selected side is the one whose details a merge keeps. */
export function ContactChoice({ contact, isSelected, onSelect }: ContactChoiceProps) {
  const { colors } = useTheme()
  const origin = formatOrigin(contact)
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${contact.name}, ${origin}`}
      onPress={onSelect}
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.primary : colors.outline,
        },
      ]}
    >
      <View style={styles.header}>
        <Avatar name={contact.name} tier={contact.tier} size={38} />
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accentText' : 'textSecondary'}
        />
      </View>
      <AppText variant="row">{contact.name}</AppText>
      <AppText variant="caption">{origin}</AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2, padding: spacing.md, borderWidth: 1.5, borderRadius: radii.card },
  header: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xs },
})
