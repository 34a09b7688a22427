import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { CheckMark } from '@/components/shared/content/CheckMark'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Field } from '@/components/shared/fields/Field'
import { spacing } from '@/constants/theme'
import { useOpenFollowUps } from '@/hooks/followUps/useOpenFollowUps'
import { useToday } from '@/hooks/shared/useToday'
import type { OpenFollowUp } from '@/services/followUps/readOpenFollowUps'
import { getFirstName } from '@/utils/text'
import { formatRelativeDate } from '@/utils/time/dates'
import { toggleValue } from '@/utils/toggleValue'

type OpenFollowUpsFieldProps = {
  contactIds: string[]
  checkedIds: string[]
  onChange: (checkedIds: string[]) => void
}

/** Offers the open follow-ups that a touch may complete. Renders nothing if there are none. */
export function OpenFollowUpsField({ contactIds, checkedIds, onChange }: OpenFollowUpsFieldProps) {
  const today = useToday()
  const entries = useOpenFollowUps(contactIds).data ?? []
  if (entries.length === 0) return null

  function describeEntry({ followUp: { owner, dueDate }, contactName }: OpenFollowUp): string {
    const name = contactIds.length > 1 ? contactName : null
    const party = owner === 'contact' ? `Waiting on ${name ?? getFirstName(contactName)}` : name
    return [party, dueDate && formatRelativeDate(dueDate, today)].filter(Boolean).join(' · ')
  }

  return (
    <Field label="Tick what's now done">
      <RowGroup>
        {entries.map((entry) => {
          const { id, text } = entry.followUp
          const isChecked = checkedIds.includes(id)
          const description = describeEntry(entry)
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-label={description ? `${text}, ${description}` : text}
              aria-checked={isChecked}
              onPress={() => onChange(toggleValue(checkedIds, id))}
              style={styles.row}
            >
              <CheckMark isChecked={isChecked} />
              <View style={styles.text}>
                <AppText numberOfLines={3}>{text}</AppText>
                {description ? <AppText variant="secondary">{description}</AppText> : null}
              </View>
            </Touchable>
          )
        })}
      </RowGroup>
    </Field>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
})
