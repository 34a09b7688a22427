import { Touchable } from '@/components/shared/buttons/Touchable'
import { Avatar } from '@/components/shared/content/Avatar'
import { Card } from '@/components/shared/content/Card'
import { CheckMark } from '@/components/shared/content/CheckMark'
import { ListRow } from '@/components/shared/content/ListRow'
import type { SignalWithContact } from '@/types/signals'

type SelectableSignalRowProps = {
  signal: SignalWithContact
  isChecked: boolean
  onToggle: () => void
}

/** A signal in selection mode. It leaves out the opener, so that more fit on the screen. */
export function SelectableSignalRow({ signal, isChecked, onToggle }: SelectableSignalRowProps) {
  return (
    <Card isPadded={false}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={`${signal.contactName}: ${signal.summary}`}
        onPress={onToggle}
      >
        <ListRow
          title={signal.contactName}
          subtitle={signal.summary}
          leading={<Avatar name={signal.contactName} tier={signal.contactTier} />}
          trailing={<CheckMark isChecked={isChecked} />}
        />
      </Touchable>
    </Card>
  )
}
