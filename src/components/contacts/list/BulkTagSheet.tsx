import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { SegmentedControl } from '@/components/shared/fields/SegmentedControl'
import { Sheet, type SheetProps } from '@/components/shared/overlays/Sheet'
import { TagFormSheet } from '@/components/tags/TagFormSheet'
import { TagRow } from '@/components/tags/TagRow'
import { useTags } from '@/hooks/contacts/useTags'
import type { Tag } from '@/types/contacts'

type BulkTagSheetProps = Pick<SheetProps, 'isVisible' | 'subtitle' | 'onClose'> & {
  onAdd: (tag: Pick<Tag, 'id' | 'name'>) => void
  onRemove: (tag: Pick<Tag, 'id' | 'name'>) => void
}

const MODES = [
  { value: 'add', label: 'Add a tag' },
  { value: 'remove', label: 'Remove a tag' },
] as const

export function BulkTagSheet({ onAdd, onRemove, ...sheetProps }: BulkTagSheetProps) {
  const tags = useTags().data ?? []
  const [mode, setMode] = useState<'add' | 'remove'>('add')
  const [isCreating, setIsCreating] = useState(false)

  function startCreating() {
    sheetProps.onClose()
    setIsCreating(true)
  }

  return (
    <>
      <Sheet {...sheetProps} title="Tag contacts">
        {tags.length > 0 && (
          <>
            <SegmentedControl label="Change" options={MODES} value={mode} onChange={setMode} />
            <RowGroup>
              {tags.map((tag) => (
                <TagRow
                  key={tag.id}
                  tag={tag}
                  onPress={() => (mode === 'add' ? onAdd(tag) : onRemove(tag))}
                />
              ))}
            </RowGroup>
          </>
        )}
        {mode === 'add' && (
          <Button label="New tag" variant="secondary" icon={Plus} onPress={startCreating} />
        )}
      </Sheet>
      <TagFormSheet isVisible={isCreating} onCreated={onAdd} onClose={() => setIsCreating(false)} />
    </>
  )
}
