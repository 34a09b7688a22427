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
import { isFollowUpKind } from '@/services/notes/extractions'
import type { Extraction } from '@/types/notes'
import { joinPresent } from '@/utils/text'
import { formatLongDate } from '@/utils/time/dates'

type ItemRowProps = {
  item: Extraction
  /** Given when the note covers several people. */
  contactName?: string
  isChecked: boolean
  onToggle: () => void
  onEdit: () => void
  onDelete: () => void
}

export function ItemRow(props: ItemRowProps) {
  const { item, contactName, isChecked, onToggle, onEdit, onDelete } = props
  const today = useToday()
  const { label, color } = EXTRACTION_KINDS[item.kind]
  const dateText = item.dueDate && formatLongDate(item.dueDate, today)
  // An accepted follow-up is its own record, which is changed on the contact.
  const isEditable = !(item.accepted && isFollowUpKind(item.kind))

  const details = (
    <View style={styles.text}>
      <AppText variant="label" color={isChecked ? color : 'textSecondary'}>
        {joinPresent([label, contactName], ' · ')}
      </AppText>
      <AppText variant="row" color={isChecked ? 'textPrimary' : 'textSecondary'}>
        {item.text}
      </AppText>
      {isFollowUpKind(item.kind) && <AppText variant="secondary">{dateText ?? 'No date'}</AppText>}
    </View>
  )

  return (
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
      {isEditable && (
        <>
          <IconButton icon={Pencil} label={`Edit: ${item.text}`} variant="plain" onPress={onEdit} />
          <IconButton
            icon={Trash}
            label={`Delete: ${item.text}`}
            variant="plain"
            onPress={onDelete}
          />
        </>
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
})
