import { useRecyclingState } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/shared/buttons/Chip'
import { Avatar } from '@/components/shared/content/Avatar'
import { ListRow } from '@/components/shared/content/ListRow'
import { spacing } from '@/constants/theme'
import { useAccount } from '@/hooks/session/useAccount'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { setContactTier } from '@/services/contacts/bulkEdits'
import type { Contact, Tier } from '@/types/contacts'
import { TIER_LABELS } from '@/utils/contacts/cadence'

const CHOICES = ['top', 'warm'] as const

type TierChoiceRowProps = { contact: Pick<Contact, 'id' | 'name' | 'tier'>; subtitle: string }

/** Pressing the selected tier again returns the contact to the `other` tier. */
export function TierChoiceRow({ contact, subtitle }: TierChoiceRowProps) {
  const account = useAccount()
  const { showError } = useSnackbar()
  const { isCompact } = useBreakpoint()
  // The press shows at once, although the write can wait behind the sync of a large import.
  const [shownTier, setShownTier] = useRecyclingState(contact.tier, [contact.id, contact.tier])

  function toggleTier(tier: Tier) {
    const nextTier = shownTier === tier ? 'other' : tier
    setShownTier(nextTier)
    setContactTier(account, [contact.id], nextTier).catch((error: unknown) => {
      setShownTier(contact.tier)
      showError(error)
    })
  }

  return (
    <ListRow
      title={contact.name}
      subtitle={subtitle}
      numberOfLines={1}
      leading={!isCompact && <Avatar name={contact.name} tier={shownTier} size={36} />}
      actions={
        <View style={styles.choices}>
          {CHOICES.map((tier) => (
            <Chip
              key={tier}
              role="checkbox"
              label={TIER_LABELS[tier]}
              accessibilityLabel={`${TIER_LABELS[tier]}: ${contact.name}`}
              isSelected={shownTier === tier}
              onPress={() => toggleTier(tier)}
            />
          ))}
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({ choices: { flexDirection: 'row', gap: spacing.sm } })
