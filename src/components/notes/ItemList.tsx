import Plus from 'lucide-react-native/icons/plus'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useNoteContacts } from '@/hooks/meetings/useNoteContacts'
import { useAccount } from '@/hooks/session/useAccount'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import { deleteItem, updateItem } from '@/services/notes/extractions'
import type { NoteItem, VoiceNote } from '@/types/notes'
import { formatCount } from '@/utils/text'

import { ContactDetailOffers } from './ContactDetailOffers'
import { ItemFormSheet } from './ItemFormSheet'
import { ItemRow } from './ItemRow'
import { UnusedPassages } from './UnusedPassages'

type ItemListProps = {
  note: VoiceNote
  items: NoteItem[]
  uncheckedIds: readonly string[]
  onToggle: (itemId: string) => void
}

export function ItemList({ note, items, uncheckedIds, onToggle }: ItemListProps) {
  const account = useAccount()
  const writeWithUndo = useUndoableWrite()
  const [editedItem, setEditedItem] = useState<NoteItem | null>(null)
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const sheetKey = useOpenCount(isSheetVisible)
  const noteContacts = useNoteContacts(note)
  const namedContacts = noteContacts.length > 1 ? noteContacts : []
  const pendingItems = items.filter((item) => !item.accepted)
  const savedItems = items.filter((item) => item.accepted)

  function openSheet(item: NoteItem | null) {
    setEditedItem(item)
    setIsSheetVisible(true)
  }

  function renderSection(label: string, sectionItems: NoteItem[]) {
    if (sectionItems.length === 0) return null
    return (
      <Section label={label}>
        <RowGroup>
          {sectionItems.map((item) => (
            <ItemRow
              key={item.id}
              item={item}
              contactName={namedContacts.find(({ id }) => id === item.contactId)?.name}
              isChecked={!uncheckedIds.includes(item.id)}
              onToggle={() => onToggle(item.id)}
              onChange={(values) =>
                writeWithUndo(updateItem(account, item, values), 'Item updated')
              }
              onEdit={() => openSheet(item)}
              onDelete={() => writeWithUndo(deleteItem(account, item), 'Item deleted')}
            />
          ))}
        </RowGroup>
      </Section>
    )
  }

  return (
    <>
      <ContactDetailOffers note={note} />
      {items.length === 0 && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon={ListChecks} />}
            title="No items in this note"
            subtitle="It stays on the timeline. If we missed something, add it or edit the text."
          />
        </RowGroup>
      )}
      {renderSection(formatCount(pendingItems.length, 'item'), pendingItems)}
      {renderSection('Saved to the contact', savedItems)}
      <UnusedPassages note={note} items={items} />
      <Button
        label="Add an item"
        variant="text"
        icon={Plus}
        onPress={() => openSheet(null)}
        style={styles.addButton}
      />
      <ItemFormSheet
        key={sheetKey}
        note={note}
        item={editedItem}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start' },
})
