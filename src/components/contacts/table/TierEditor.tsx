import { View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Pill } from '@/components/shared/content/Pill'
import { tierColors } from '@/constants/theme'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { setContactTier } from '@/services/contacts/bulkEdits'
import type { Tier } from '@/types/contacts'
import { getCadenceDays, TIER_LABELS, TIERS } from '@/utils/contacts/cadence'

import { type CellEditorProps, CellPopover } from './CellPopover'
import { PopoverOption } from './PopoverOption'

export function TierEditor({ contact, ...popoverProps }: CellEditorProps) {
  const account = useAccount()
  const writeWithUndo = useUndoableWrite()

  function chooseTier(tier: Tier) {
    popoverProps.onClose()
    // Picking the tier that an import assigned can start a deferred cadence.
    if (tier === contact.tier && !contact.isCadenceDeferred) return
    const write = setContactTier(account, [contact.id], tier)
    void writeWithUndo(write, `${contact.name} moved to ${TIER_LABELS[tier]}`)
  }

  return (
    <CellPopover {...popoverProps} label={`Tier of ${contact.name}`}>
      <View role="radiogroup" aria-label="Tier">
        {TIERS.map((tier) => (
          <PopoverOption
            key={tier}
            role="radio"
            label={TIER_LABELS[tier]}
            isChecked={tier === contact.tier}
            hasInitialFocus={tier === contact.tier}
            onPress={() => chooseTier(tier)}
          >
            <Pill label={TIER_LABELS[tier]} color={tierColors[tier]} />
            <AppText variant="caption">{`Every ${getCadenceDays({ ...contact, tier })} days`}</AppText>
          </PopoverOption>
        ))}
      </View>
    </CellPopover>
  )
}
