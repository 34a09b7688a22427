import Smartphone from 'lucide-react-native/icons/smartphone'

import { Notice } from '@/components/shared/feedback/Notice'
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission'

/** Shows on the desktop. A phone schedules its own reminders, and syncs only while it is open. */
export function PhoneReminderNotice() {
  if (useNotificationPermission().permission !== 'unavailable') return null
  return (
    <Notice
      icon={Smartphone}
      text="If your phone reminds you, open Warmlist there once so that it stops too."
    />
  )
}
