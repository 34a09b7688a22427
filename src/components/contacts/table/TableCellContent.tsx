import Plus from 'lucide-react-native/icons/plus'
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Avatar } from '@/components/shared/content/Avatar'
import { Icon } from '@/components/shared/content/Icon'
import { Pill } from '@/components/shared/content/Pill'
import { spacing, tierColors } from '@/constants/theme'
import type { ContactSummary } from '@/services/contacts/listContacts'
import type { Tag } from '@/types/contacts'
import type { ToneColor } from '@/utils/colors'
import { TIER_LABELS } from '@/utils/contacts/cadence'
import { formatNameWithNickname } from '@/utils/contacts/contactLabels'

type CellButtonProps = { contact: ContactSummary; onPress: (event: GestureResponderEvent) => void }

/** The table has one tab stop, and its arrow keys reach these buttons. */
const BUTTON_PROPS = { role: 'button', tabIndex: -1 } as const

export function NameButton({ contact, onPress }: CellButtonProps) {
  return (
    <Pressable {...BUTTON_PROPS} onPress={onPress} style={styles.button}>
      <Avatar name={contact.name} tier={contact.tier} size={22} />
      <AppText variant="control" numberOfLines={1} style={styles.shrinking}>
        {formatNameWithNickname(contact)}
      </AppText>
      {contact.isNoteMatch && (
        <AppText variant="caption" color="accentText">
          in a note
        </AppText>
      )}
    </Pressable>
  )
}

export function TierButton({ contact, onPress }: CellButtonProps) {
  const label = TIER_LABELS[contact.tier]
  return (
    <Pressable
      {...BUTTON_PROPS}
      aria-label={`${label}. Change the tier of ${contact.name}`}
      onPress={onPress}
      style={styles.button}
    >
      <Pill label={label} color={tierColors[contact.tier]} />
    </Pressable>
  )
}

type TagsButtonProps = CellButtonProps & {
  /** All of the user's tags, sorted. */
  tags: readonly Tag[]
  maxPillCount: number
  /** Shows that an empty cell can be edited. */
  hasAddIcon: boolean
}

export function TagsButton({ contact, onPress, maxPillCount, ...props }: TagsButtonProps) {
  const tags = props.tags.filter(({ id }) => contact.tagIds.includes(id))
  const names = tags.map(({ name }) => name).join(', ') || 'No tags'
  return (
    <Pressable
      {...BUTTON_PROPS}
      aria-label={`${names}. Change the tags of ${contact.name}`}
      onPress={onPress}
      style={[styles.button, styles.tags]}
    >
      {tags.slice(0, maxPillCount).map(({ id, name, color }) => (
        <View key={id} style={styles.shrinking}>
          <Pill label={name} color={color as ToneColor} />
        </View>
      ))}
      {tags.length > maxPillCount && (
        <AppText variant="mono" color="textSecondary">{`+${tags.length - maxPillCount}`}</AppText>
      )}
      {tags.length === 0 && props.hasAddIcon && (
        <Icon icon={Plus} size={14} color="textSecondary" />
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
  },
  tags: { gap: spacing.xs },
  shrinking: { flexShrink: 1 },
})
