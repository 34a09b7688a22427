import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { OptionPicker } from '@/components/shared/fields/OptionPicker'
import { Sheet, type SheetProps } from '@/components/shared/overlays/Sheet'
import type { Tier } from '@/types/contacts'
import { TIER_OPTIONS } from '@/utils/contacts/cadence'

type TierSheetProps = Pick<SheetProps, 'isVisible' | 'subtitle' | 'onClose'> & {
  onSelect: (tier: Tier) => void
}

export function TierSheet({ onSelect, ...sheetProps }: TierSheetProps) {
  const [tier, setTier] = useState<Tier>('warm')
  const submitTier = () => onSelect(tier)
  return (
    <Sheet
      {...sheetProps}
      title="Change tier"
      onSubmit={submitTier}
      footer={<Button label="Save tier" hasArrow onPress={submitTier} />}
    >
      <OptionPicker label="Tier" options={TIER_OPTIONS} value={tier} onChange={setTier} />
    </Sheet>
  )
}
