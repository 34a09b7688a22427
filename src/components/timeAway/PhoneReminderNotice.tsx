import Smartphone from 'lucide-react-native/icons/smartphone'

import { Notice } from '@/components/shared/feedback/Notice'
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission'

/** Shows on the desktop. A phone schedules its own reminders, and the system decides when it syncs. */
export function PhoneReminderNotice() {
  if (useNotificationPermission().permission !== 'unavailable') return null
  return (
    <Notice
      icon={Smartphone}
      text="Your phone stops its reminders when it next syncs. Open Warmlist there to stop them now."
    />
  )
}
