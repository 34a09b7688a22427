import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState } from 'react'

import { ContactChip } from '@/components/contacts/ContactChip'
import { InlineContactSearch } from '@/components/contacts/InlineContactSearch'
import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { Field } from '@/components/shared/fields/Field'
import { useRecord } from '@/hooks/data/useRecord'

type ReferrerFieldProps = {
  contactId: string
  referrerId: string | null
  onChange: (referrerId: string | null) => void
}

export function ReferrerField({ contactId, referrerId, onChange }: ReferrerFieldProps) {
  const [isSearching, setIsSearching] = useState(false)
  const referrer = useRecord('contacts', referrerId).data

  function pickReferrer({ id }: { id: string }) {
    setIsSearching(false)
    onChange(id)
  }

  return (
    <Field label="Referred by">
      {isSearching ? (
        <InlineContactSearch
          label="Who referred them?"
          excludedIds={[contactId]}
          onPick={pickReferrer}
        />
      ) : (
        <ChipRow>
          {referrer ? (
            <ContactChip contactId={referrer.id} onRemove={() => onChange(null)} />
          ) : (
            <Chip label="Add referrer" icon={UserPlus} onPress={() => setIsSearching(true)} />
          )}
        </ChipRow>
      )}
    </Field>
  )
}
