import Check from 'lucide-react-native/icons/check'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/shared/buttons/IconButton'
import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { CheckMark } from '@/components/shared/content/CheckMark'
import { Icon } from '@/components/shared/content/Icon'
import { EXTRACTION_KINDS } from '@/constants/notes'
import { spacing } from '@/constants/theme'
import { useToday } from '@/hooks/shared/useToday'
import { isFollowUpKind, type ItemValues } from '@/services/notes/extractions'
import type { NoteItem } from '@/types/notes'
import { joinPresent } from '@/utils/text'
import { formatLongDate } from '@/utils/time/dates'

import { ItemShortcuts } from './ItemShortcuts'

type ItemRowProps = {
  item: NoteItem
  /** Given when the note covers several people. */
  contactName?: string
  isChecked: boolean
  onToggle: () => void
  onChange: (values: Partial<ItemValues>) => void
  onEdit: () => void
  onDelete: () => void
}

function getClosedLabel({ accepted, kind, followUp }: NoteItem): string | null {
  if (!accepted || !isFollowUpKind(kind)) return null
  if (!followUp) return 'Deleted'
  return followUp.done ? 'Done' : null
}

export function ItemRow(props: ItemRowProps) {
  const { item, contactName, isChecked, onToggle, onChange, onEdit, onDelete } = props
  const today = useToday()
  const { label, color } = EXTRACTION_KINDS[item.kind]
  const dateText = item.dueDate && formatLongDate(item.dueDate, today)
  const closedLabel = getClosedLabel(item)

  const details = (
    <View style={styles.text}>
      <AppText variant="label" color={isChecked ? color : 'textSecondary'}>
        {joinPresent([label, contactName, closedLabel], ' · ')}
      </AppText>
      <AppText variant="row" color={isChecked ? 'textPrimary' : 'textSecondary'}>
        {item.text}
      </AppText>
    </View>
  )

  return (
    <View>
      <View style={styles.row}>
        {item.accepted ? (
          <View style={styles.content}>
            <Icon icon={Check} size={22} color="success" />
            {details}
          </View>
        ) : (
          <Touchable
            role="checkbox"
            aria-checked={isChecked}
            aria-label={joinPresent([`${label}: ${item.text}`, contactName, dateText], ', ')}
            onPress={() => onToggle()}
            style={styles.content}
          >
            <CheckMark isChecked={isChecked} />
            {details}
          </Touchable>
        )}
        {!closedLabel && (
          <>
            <IconButton
              icon={Pencil}
              label={`Edit: ${item.text}`}
              variant="plain"
              onPress={onEdit}
            />
            <IconButton
              icon={Trash}
              label={`Delete: ${item.text}`}
              variant="plain"
              onPress={onDelete}
            />
          </>
        )}
      </View>
      {!closedLabel && isChecked && (
        <View style={styles.shortcuts}>
          <ItemShortcuts item={item} onChange={onChange} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
  shortcuts: { paddingLeft: 48, paddingRight: spacing.sm, paddingBottom: spacing.md },
})
