import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'

export function playSuccessHaptic(): void {
  // A device without a vibration motor rejects; the action itself has already succeeded.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined)
}
