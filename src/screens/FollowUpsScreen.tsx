import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'

import { ContactPickerSheet } from '@/components/contacts/ContactPickerSheet'
import { FollowUpFormSheet } from '@/components/contacts/detail/FollowUpFormSheet'
import { FollowUpList } from '@/components/followUps/FollowUpList'
import { NoFollowUps } from '@/components/followUps/NoFollowUps'
import { RescheduleSheet } from '@/components/followUps/RescheduleSheet'
import { NotesToReview } from '@/components/notes/NotesToReview'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { MissingRecordState } from '@/components/shared/feedback/MissingRecordState'
import { SyncBanner } from '@/components/shared/feedback/SyncBanner'
import { SegmentedControl } from '@/components/shared/fields/SegmentedControl'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { useOpenFollowUps } from '@/hooks/followUps/useOpenFollowUps'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import type { OpenFollowUp } from '@/services/followUps/readOpenFollowUps'
import type { FollowUp } from '@/types/contacts'
import { formatNumber } from '@/utils/text'

type Owner = FollowUp['owner']
type SheetTarget = { contactId: string; contactName: string; followUp?: FollowUp }

const OWNER_LABELS: Record<Owner, string> = { user: 'I owe', contact: 'Waiting on them' }

function toSheetTarget(entry: OpenFollowUp): SheetTarget {
  return { ...entry, contactId: entry.followUp.contactId }
}

export function FollowUpsScreen() {
  const { isDesktop } = useBreakpoint()
  const query = useOpenFollowUps()
  const [owner, setOwner] = useState<Owner>('user')
  const [sheetName, setSheetName] = useState<'picker' | 'form' | 'reschedule' | null>(null)
  // Outlasts `sheetName`, so that a closing sheet keeps its content.
  const [target, setTarget] = useState<SheetTarget>()

  const filterEntries = (value: Owner) =>
    query.data?.filter(({ followUp }) => followUp.owner === value) ?? []
  const entries = filterEntries(owner)
  const openPicker = () => setSheetName('picker')
  const closeSheet = () => setSheetName(null)

  function openSheet(name: 'form' | 'reschedule', sheetTarget: SheetTarget) {
    setTarget(sheetTarget)
    setSheetName(name)
  }

  function buildOption(value: Owner) {
    const count = filterEntries(value).length
    const countSuffix = count > 0 ? ` · ${formatNumber(count)}` : ''
    return { value, label: `${OWNER_LABELS[value]}${countSuffix}` }
  }

  const header = (
    <>
      <StackHeader
        title="Follow-ups"
        actions={
          <IconButton icon={Plus} label="New follow-up" variant="filled" onPress={openPicker} />
        }
      />
      {!isDesktop && <SyncBanner />}
      <SegmentedControl
        label="Whose follow-ups"
        options={[buildOption('user'), buildOption('contact')]}
        value={owner}
        onChange={setOwner}
      />
    </>
  )

  // The sheets are outside Screen, which remounts its children when `isScrollable` changes.
  return (
    <>
      <Screen header={header} isScrollable={entries.length === 0}>
        {entries.length > 0 ? (
          <FollowUpList
            key={owner}
            entries={entries}
            onEdit={(entry) => openSheet('form', toSheetTarget(entry))}
            onReschedule={(entry) => openSheet('reschedule', toSheetTarget(entry))}
          />
        ) : (
          <MissingRecordState query={query}>
            <NotesToReview />
            <NoFollowUps owner={owner} onAdd={openPicker} />
          </MissingRecordState>
        )}
      </Screen>
      {sheetName === 'picker' && (
        <ContactPickerSheet
          title="Who is it with?"
          onPick={({ id, name }) => openSheet('form', { contactId: id, contactName: name })}
          onClose={closeSheet}
        />
      )}
      {target && (
        <FollowUpFormSheet
          {...target}
          initialOwner={owner}
          isVisible={sheetName === 'form'}
          onSaved={(values) => setOwner(values.owner)}
          onClose={closeSheet}
        />
      )}
      {target?.followUp && (
        <RescheduleSheet
          followUp={target.followUp}
          isVisible={sheetName === 'reschedule'}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
