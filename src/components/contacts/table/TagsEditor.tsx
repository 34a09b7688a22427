import { useMutation } from '@tanstack/react-query'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { Pill } from '@/components/shared/content/Pill'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { SearchField } from '@/components/shared/fields/SearchField'
import { MAX_LENGTHS } from '@/constants/fieldLimits'
import { spacing } from '@/constants/theme'
import { useTags } from '@/hooks/contacts/useTags'
import { useExclusiveMutation } from '@/hooks/data/useExclusiveMutation'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { addTagToContacts, removeTagFromContacts } from '@/services/contacts/bulkEdits'
import { buildContactTagsQuery, createTag, pickUnusedColor } from '@/services/contacts/tags'
import { filterByText } from '@/services/search/searchText'
import type { Tag } from '@/types/contacts'
import type { ToneColor } from '@/utils/colors'

import { type CellEditorProps, CellPopover } from './CellPopover'
import { PopoverOption } from './PopoverOption'

/** Each press saves at once, and the popover stays open for the next tag. */
export function TagsEditor({ contact, ...popoverProps }: CellEditorProps) {
  const account = useAccount()
  const tags = useTags().data ?? []
  const assignedIds =
    useLocalQuery(buildContactTagsQuery(contact.id), { gcTime: 0 }).data?.map(({ id }) => id) ??
    contact.tagIds
  const [searchText, setSearchText] = useState('')
  const { showUndo } = useSnackbar()
  const name = searchText.trim()
  const matches = filterByText(tags, name, (tag) => tag.name)
  const exactMatch = tags.find((tag) => tag.name.toLowerCase() === name.toLowerCase())
  const highlightedTag = name === '' ? undefined : (exactMatch ?? matches[0])

  const toggle = useMutation({
    // In series, so that a tag that is typed while the previous one saves is not dropped.
    scope: { id: 'toggleTag' },
    async mutationFn({ tag, isAssigned }: { tag: Tag; isAssigned: boolean }) {
      const write = isAssigned ? removeTagFromContacts : addTagToContacts
      const { undo } = await write(account, [contact.id], tag.id)
      showUndo(`${tag.name} ${isAssigned ? 'removed from' : 'added to'} ${contact.name}`, undo)
    },
  })
  const creation = useExclusiveMutation({
    async mutationFn() {
      const tagId = await createTag(account, { name, color: pickUnusedColor(tags) })
      setSearchText((currentText) => (currentText === searchText ? '' : currentText))
      const { undo } = await addTagToContacts(account, [contact.id], tagId)
      showUndo(`${name} added to ${contact.name}`, undo)
    },
  })

  function toggleTag(tag: Tag) {
    toggle.mutate({ tag, isAssigned: assignedIds.includes(tag.id) })
  }

  function submitSearch() {
    if (name === '') return popoverProps.onClose()
    if (!highlightedTag) return creation.mutate()
    toggleTag(highlightedTag)
    setSearchText('')
  }

  return (
    <CellPopover {...popoverProps} label={`Tags of ${contact.name}`}>
      <SearchField
        label="Find or create a tag"
        value={searchText}
        maxLength={MAX_LENGTHS.tagName}
        autoFocus
        blurOnSubmit={false}
        onChangeText={setSearchText}
        onSubmitEditing={submitSearch}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        {matches.map((tag) => (
          <PopoverOption
            key={tag.id}
            role="checkbox"
            label={tag.name}
            isChecked={assignedIds.includes(tag.id)}
            isHighlighted={tag === highlightedTag}
            onPress={() => toggleTag(tag)}
          >
            <Pill label={tag.name} color={tag.color as ToneColor} />
          </PopoverOption>
        ))}
        {name !== '' && !exactMatch && (
          <PopoverOption
            role="button"
            label={`Create "${name}"`}
            isHighlighted={!highlightedTag}
            onPress={() => creation.mutate()}
          >
            <Icon icon={Plus} size={16} />
            <AppText variant="control" style={styles.createLabel}>{`Create "${name}"`}</AppText>
          </PopoverOption>
        )}
        {name === '' && tags.length === 0 && (
          <AppText variant="secondary" style={styles.hint}>
            No tags yet. Type a name to create one.
          </AppText>
        )}
      </ScrollView>
      <SaveErrorNotice error={toggle.error ?? creation.error} />
    </CellPopover>
  )
}

const styles = StyleSheet.create({
  createLabel: { flex: 1 },
  hint: { padding: spacing.sm },
})
