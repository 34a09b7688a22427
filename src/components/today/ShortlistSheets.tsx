import { LogTouchSheet } from '@/components/contacts/LogTouchSheet'
import { SnoozeSheet } from '@/components/today/SnoozeSheet'
import type { ShortlistActions } from '@/hooks/today/useShortlistActions'

export function ShortlistSheets({ actions }: { actions: ShortlistActions }) {
  if (!actions.sheet) return null
  const { entry, visibleKind } = actions.sheet
  return (
    <>
      <LogTouchSheet
        title="Mark contacted"
        contactId={entry.contact.id}
        isFromCard
        isVisible={visibleKind === 'log'}
        onClose={actions.closeSheet}
      />
      <SnoozeSheet
        contactName={entry.contact.name}
        isVisible={visibleKind === 'snooze'}
        onSnooze={(snoozedUntil) => actions.snoozeEntry(entry, snoozedUntil)}
        onClose={actions.closeSheet}
      />
    </>
  )
}
