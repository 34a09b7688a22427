import { FormTextField } from '@/components/shared/fields/FormTextField'
import { FormSheet } from '@/components/shared/forms/FormSheet'
import { useRecordForm } from '@/hooks/forms/useRecordForm'
import { useAccount } from '@/hooks/session/useAccount'
import { correctTranscript, noteFormSchema } from '@/services/notes/voiceNotes'
import type { VoiceNote } from '@/types/notes'
import { formatTranscript } from '@/utils/notes/formatTranscript'

type TranscriptSheetProps = { note: VoiceNote; isVisible: boolean; onClose: () => void }

export function TranscriptSheet({ note, isVisible, onClose }: TranscriptSheetProps) {
  const account = useAccount()
  const form = useRecordForm({
    target: { formName: 'transcript', recordId: note.id, contactId: note.contactId },
    schema: noteFormSchema,
    initialValues: { text: formatTranscript(note) },
    isOpen: isVisible,
    async save(_values, { text }) {
      if (text !== undefined) await correctTranscript(account, note.id, text)
    },
    onSaved: () => onClose(),
  })

  return (
    <FormSheet
      form={form}
      isVisible={isVisible}
      title={note.transcript ? 'Edit the text' : 'Type what you said'}
      subtitle={
        note.transcript ? 'Items follow the new text. Your own edits to them stay.' : undefined
      }
      submitLabel={note.transcript ? 'Extract again' : 'Find items'}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="text" label="Note" multiline numberOfLines={7} />
    </FormSheet>
  )
}
