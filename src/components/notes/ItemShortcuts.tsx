import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Calendar from 'lucide-react-native/icons/calendar'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'

import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { DateSheet } from '@/components/shared/fields/DateSheet'
import { FOLLOW_UP_OWNER_LABELS } from '@/constants/followUpOwners'
import { useToday } from '@/hooks/shared/useToday'
import { isFollowUpKind, type ItemValues } from '@/services/notes/extractions'
import type { Extraction } from '@/types/notes'
import { formatWeekdayDate } from '@/utils/time/dates'

type ItemShortcutsProps = { item: Extraction; onChange: (values: Partial<ItemValues>) => void }

/** The commonest corrections of an item, without its form. */
export function ItemShortcuts({ item, onChange }: ItemShortcutsProps) {
  const { kind, text, dueDate, owner } = item
  const today = useToday()
  const [isChoosingDate, setIsChoosingDate] = useState(false)
  const dateLabel = dueDate ? formatWeekdayDate(dueDate, today) : 'No date'

  return (
    <>
      <ChipRow>
        {isFollowUpKind(kind) ? (
          <Chip
            icon={dueDate ? Calendar : CalendarPlus}
            label={dateLabel}
            accessibilityLabel={`Change the date: ${text}, ${dateLabel}`}
            onPress={() => setIsChoosingDate(true)}
          />
        ) : (
          <Chip
            icon={Plus}
            label="Follow-up"
            accessibilityLabel={`Make a follow-up: ${text}`}
            onPress={() => onChange({ kind: 'followup' })}
          />
        )}
        {kind === 'followup' && (
          <Chip
            icon={ArrowLeftRight}
            label={FOLLOW_UP_OWNER_LABELS[owner]}
            accessibilityLabel={`Change who does it: ${text}, ${FOLLOW_UP_OWNER_LABELS[owner]}`}
            onPress={() => onChange({ owner: owner === 'user' ? 'contact' : 'user' })}
          />
        )}
      </ChipRow>
      <DateSheet
        isVisible={isChoosingDate}
        title="When?"
        subtitle={text}
        onSelect={(date) => onChange({ dueDate: date })}
        onClose={() => setIsChoosingDate(false)}
      />
    </>
  )
}
