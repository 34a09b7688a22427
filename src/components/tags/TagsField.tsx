import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'

import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { useTags } from '@/hooks/contacts/useTags'
import { toggleValue } from '@/utils/toggleValue'

import { TagFormSheet } from './TagFormSheet'

type TagsFieldProps = { tagIds: string[]; onChange: (tagIds: string[]) => void }

export function TagsField({ tagIds, onChange }: TagsFieldProps) {
  const tags = useTags().data ?? []
  const [isCreating, setIsCreating] = useState(false)
  return (
    <ChipRow>
      {tags.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          icon={tagIds.includes(id) ? Check : undefined}
          isSelected={tagIds.includes(id)}
          onPress={() => onChange(toggleValue(tagIds, id))}
        />
      ))}
      <Chip label="New tag" icon={Plus} onPress={() => setIsCreating(true)} />
      <TagFormSheet
        isVisible={isCreating}
        onCreated={({ id }) => onChange([...tagIds, id])}
        onClose={() => setIsCreating(false)}
      />
    </ChipRow>
  )
}
