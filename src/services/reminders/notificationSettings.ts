import type { ReminderPermission } from '@/services/device/reminders/reminderServices'

/** A kind of notification, which the user turns on or off for one account on one device. */
export type NotificationKind = 'reminder' | 'meetingPrompts'

const DEFAULT_CHOICES: Record<NotificationKind, string> = { reminder: 'off', meetingPrompts: 'on' }

/** The key in `Services.preferences` that holds 'on' or 'off'. */
export function getChoiceKey(kind: NotificationKind, userId: string): string {
  return `${kind}.${userId}`
}

export function isNotificationEnabled(
  kind: NotificationKind,
  choice: string | null | undefined,
  permission: ReminderPermission | undefined,
): boolean {
  return permission === 'granted' && (choice ?? DEFAULT_CHOICES[kind]) === 'on'
}
