import CloudOff from 'lucide-react-native/icons/cloud-off'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'

import { EditTouchSheet } from '@/components/contacts/EditTouchSheet'
import { OpenFollowUpsField } from '@/components/followUps/OpenFollowUpsField'
import { NoteContactsField } from '@/components/meetings/NoteContactsField'
import { Button } from '@/components/shared/buttons/Button'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { Notice } from '@/components/shared/feedback/Notice'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { SwitchRow } from '@/components/shared/fields/SwitchRow'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { WinOffer } from '@/components/wins/WinOffer'
import { useRecord } from '@/hooks/data/useRecord'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import { useNoteProgress } from '@/hooks/notes/useNoteProgress'
import { useNoteReview } from '@/hooks/notes/useNoteReview'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import type { TouchChannel } from '@/types/contacts'
import type { VoiceNote } from '@/types/notes'
import { formatCount } from '@/utils/text'

import { ItemList } from './ItemList'
import { NoteCard } from './NoteCard'
import { NoteFailure } from './NoteFailure'
import { NoteHeader } from './NoteHeader'
import { getProgressLabel } from './progressLabels'
import { TranscriptSheet } from './TranscriptSheet'

const MEETING_TITLES: Partial<Record<TouchChannel, string>> = {
  meeting: 'Log it as a meeting',
  call: 'Log it as a call',
}

export function NoteReview({ note }: { note: VoiceNote }) {
  const goBack = useGoBack()
  const progress = useNoteProgress(note)
  const review = useNoteReview(note)
  const [isEditingText, setIsEditingText] = useState(false)
  const sheetKey = useOpenCount(isEditingText)
  const touch = useRecord('touches', note.isTouchNote ? note.id : undefined).data
  const noteText = touch ? touch.note : note.transcript
  const doneTitle = note.durationSec === null ? "Here's what we found" : "Here's what we heard"

  function renderProgress() {
    switch (progress.stage) {
      case 'offline':
        return (
          <Notice
            icon={CloudOff}
            color="tierOther"
            text="We'll pick out the items as soon as you're back online."
          />
        )
      case 'uploading':
      case 'extracting':
        return <SkeletonRows rowCount={3} />
      case 'failed':
        return (
          <NoteFailure
            note={note}
            errorCode={progress.errorCode}
            onTypeText={() => setIsEditingText(true)}
          />
        )
      case 'done': {
        const { data: items, error, refetch } = review.itemsQuery
        if (error) return <ErrorState error={error} onRetry={refetch} />
        if (!items) return <SkeletonRows rowCount={3} />
        return (
          <ItemList
            note={note}
            items={items}
            uncheckedIds={review.uncheckedIds}
            onToggle={review.toggleItem}
          />
        )
      }
    }
  }

  function renderFooter() {
    if (progress.stage === 'failed') return null
    if (progress.stage !== 'done') {
      return <Button label="Review later" variant="secondary" size="large" onPress={goBack} />
    }
    if (!review.canConfirm) return null
    return (
      <Button
        label={
          review.checkedCount > 0
            ? `Save ${formatCount(review.checkedCount, 'item')}`
            : 'Keep just the note'
        }
        hasArrow
        isLoading={review.isConfirming}
        onPress={review.saveReview}
      />
    )
  }

  const deleteButton = (
    <IconButton icon={Trash} label="Delete note" onPress={review.requestDeletion} />
  )
  return (
    <Screen
      header={<NoteHeader contactId={note.contactId} actions={!note.isTouchNote && deleteButton} />}
      footer={renderFooter()}
    >
      <ScreenTitle title={progress.stage === 'done' ? doneTitle : getProgressLabel(progress)} />
      <NoteCard
        note={{ ...note, transcript: noteText }}
        onEditText={() => setIsEditingText(true)}
      />
      {noteText ? (
        <WinOffer contactId={note.contactId} text={noteText} at={note.recordedAt} />
      ) : null}
      {progress.stage === 'done' && review.meeting.isOffered && (
        <RowGroup>
          <SwitchRow
            title={MEETING_TITLES[review.meeting.channel] ?? 'Log it as a touch'}
            subtitle="Marks them as contacted"
            value={review.meeting.isSelected}
            onChange={review.meeting.setIsSelected}
          />
        </RowGroup>
      )}
      {renderProgress()}
      {progress.stage === 'done' && (
        <OpenFollowUpsField
          contactIds={review.completions.contactIds}
          checkedIds={review.completions.checkedIds}
          onChange={review.completions.setCheckedIds}
        />
      )}
      {!note.isTouchNote && <NoteContactsField note={note} />}
      {touch ? (
        <EditTouchSheet
          touch={touch}
          isVisible={isEditingText}
          onClose={() => setIsEditingText(false)}
        />
      ) : (
        <TranscriptSheet
          key={sheetKey}
          note={note}
          isVisible={isEditingText}
          onClose={() => setIsEditingText(false)}
        />
      )}
    </Screen>
  )
}
