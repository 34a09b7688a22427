import { FollowUpFormSheet } from '@/components/contacts/detail/FollowUpFormSheet'
import { EditTouchSheet } from '@/components/contacts/EditTouchSheet'
import { LogTouchSheet } from '@/components/contacts/LogTouchSheet'
import { ItemFormSheet } from '@/components/notes/ItemFormSheet'
import { TranscriptSheet } from '@/components/notes/TranscriptSheet'
import { ProfileSheets } from '@/components/settings/ProfileSheets'
import { TagFormSheet } from '@/components/tags/TagFormSheet'
import { TemplateFormSheet } from '@/components/templates/TemplateFormSheet'
import { WinFormSheet } from '@/components/wins/WinFormSheet'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useRecord } from '@/hooks/data/useRecord'
import { useUser } from '@/hooks/settings/useUser'
import { buildNoteItemsQuery } from '@/services/notes/extractions'
import type { FormTarget } from '@/types/forms'

type ReopenedFormSheetProps = { target: FormTarget; onClose: () => void }

/** Opens the sheet that `target` names, which restores its own unsaved input. */
export function ReopenedFormSheet({ target, onClose }: ReopenedFormSheetProps) {
  const { formName, recordId, voiceNoteId, contactId = '' } = target
  const touch = useRecord('touches', recordId).data
  const followUp = useRecord('followUps', recordId).data
  const win = useRecord('wins', recordId).data
  const tag = useRecord('tags', recordId).data
  const template = useRecord('draftTemplates', recordId).data
  const items = useLocalQuery(buildNoteItemsQuery(voiceNoteId ?? '')).data
  const item = items?.find(({ id }) => id === recordId)
  const note = useRecord('voiceNotes', voiceNoteId ?? recordId).data
  const user = useUser()
  const sheetProps = { isVisible: true, onClose }

  switch (formName) {
    case 'touch':
      if (!recordId) return <LogTouchSheet {...sheetProps} contactId={contactId} />
      return touch && <EditTouchSheet {...sheetProps} touch={touch} />
    case 'followUp':
      if (recordId && !followUp) return null
      return (
        <FollowUpFormSheet {...sheetProps} contactId={contactId} followUp={followUp ?? undefined} />
      )
    case 'win':
      if (recordId && !win) return null
      return <WinFormSheet {...sheetProps} contactId={contactId} win={win ?? undefined} />
    case 'tag':
      if (recordId && !tag) return null
      return <TagFormSheet {...sheetProps} tag={tag ?? undefined} />
    case 'template':
      if (recordId && !template) return null
      return <TemplateFormSheet {...sheetProps} template={template ?? undefined} />
    case 'item':
      if (recordId && !item) return null
      return note && <ItemFormSheet {...sheetProps} note={note} item={item ?? null} />
    case 'transcript':
      return note && <TranscriptSheet {...sheetProps} note={note} />
    case 'displayName':
    case 'voiceSample': {
      const sheetName = formName === 'displayName' ? 'name' : 'tone'
      return user && <ProfileSheets user={user} openSheet={sheetName} onClose={onClose} />
    }
    default:
      return null
  }
}
