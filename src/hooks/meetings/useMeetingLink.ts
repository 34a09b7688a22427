import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { findMeetingForNote } from '@/services/meetings/agenda'
import { buildMeetingQuery } from '@/services/meetings/meetings'
import { linkNoteToMeeting } from '@/services/meetings/noteContacts'
import type { Meeting } from '@/types/meetings'

import { useRecentMeetings, useTimeContext } from './useMeetings'

type MeetingLink = {
  meeting: Meeting | null | undefined
  /** Call it with the saved note. It does nothing without a meeting. */
  linkNote: (voiceNoteId: string) => void
}

/** The meeting that a new note is about: `meetingId`, or else the contact's unreviewed one. */
export function useMeetingLink(contactId: string, meetingId?: string): MeetingLink {
  const account = useAccount()
  const { showError } = useSnackbar()
  const time = useTimeContext()
  const recentMeetings = useRecentMeetings() ?? []
  const query = useLocalQuery(buildMeetingQuery(meetingId ?? ''), { enabled: Boolean(meetingId) })
  const meeting = meetingId ? query.data : findMeetingForNote(recentMeetings, contactId, time)
  return {
    meeting,
    linkNote(voiceNoteId) {
      if (meeting) linkNoteToMeeting(account, voiceNoteId, meeting).catch(showError)
    },
  }
}
