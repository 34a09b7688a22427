import { StackActions, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { useOpenTab } from '@/hooks/navigation/useOpenTab'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useTimezone } from '@/hooks/shared/useToday'
import { useReturnDate } from '@/hooks/timeAway/useTimeAway'
import { listMeetingPrompts } from '@/services/meetings/meetingPrompts'
import { readMeeting } from '@/services/meetings/meetings'

import { useMeetingPromptSetting } from './useMeetingPromptSetting'
import { useRecentMeetings } from './useMeetings'

/** Keeps a notification scheduled for the end of each meeting, and opens Record note on a tap. */
export function useMeetingPromptSchedule(): void {
  const { reminders } = useServices()
  const { clock, database } = useAccount()
  const { permission, isEnabled } = useMeetingPromptSetting()
  const { showError } = useSnackbar()
  const navigation = useNavigation()
  const openTab = useOpenTab()
  const timezone = useTimezone()
  const meetings = useRecentMeetings()
  const returnDate = useReturnDate()

  useEffect(() => {
    if (permission === undefined || !meetings) return
    const prompts = isEnabled ? listMeetingPrompts(meetings, clock.now(), timezone, returnDate) : []
    reminders.scheduleMeetingPrompts(prompts).catch(showError)
  }, [permission, isEnabled, meetings, timezone, returnDate, clock, reminders, showError])

  useEffect(() => {
    async function openRecorder(meetingId: string) {
      const meeting = await readMeeting(database, meetingId)
      if (!meeting || meeting.isReviewed) return openTab('Today')
      const params = { contactId: meeting.attendees[0].id, meetingId }
      navigation.dispatch(StackActions.push('RecordNote', params))
    }
    return reminders.onMeetingPromptOpened((meetingId) => {
      openRecorder(meetingId).catch(showError)
    })
  }, [reminders, database, navigation, openTab, showError])
}
