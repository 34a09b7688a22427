import { useState } from 'react'

import { Button } from '@/components/shared/Button'
import { OptionPicker } from '@/components/shared/OptionPicker'
import { Sheet, type SheetProps } from '@/components/shared/Sheet'
import type { Tier } from '@/types/contacts'
import { TIER_OPTIONS } from '@/utils/cadence'

type TierSheetProps = Pick<SheetProps, 'isVisible' | 'subtitle' | 'onClose'> & {
  onSelect: (tier: Tier) => void
}

export function TierSheet({ onSelect, ...sheetProps }: TierSheetProps) {
  const [tier, setTier] = useState<Tier>('warm')
  return (
    <Sheet
      {...sheetProps}
      title="Change tier"
      footer={<Button label="Save tier" hasArrow onPress={() => onSelect(tier)} />}
    >
      <OptionPicker label="Tier" options={TIER_OPTIONS} value={tier} onChange={setTier} />
    </Sheet>
  )
}
