import { useEffect } from 'react'

import { useMeetingPromptSetting } from '@/hooks/meetings/useMeetingPromptSetting'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { cancelNotifications } from '@/services/reminders/refreshNotifications'

import { useReminder } from './useReminder'

/** Enables the background task while a notification is on, and cancels them all on sign-out. */
export function useBackgroundRefresh(): void {
  const services = useServices()
  const { showError } = useSnackbar()
  const settings = [useReminder(), useMeetingPromptSetting()]
  const isLoaded = settings.every(({ permission }) => permission !== undefined)
  const isEnabled = settings.some((setting) => setting.isEnabled)

  useEffect(() => {
    if (isLoaded) services.backgroundTask.setIsEnabled(isEnabled).catch(showError)
  }, [isLoaded, isEnabled, services, showError])

  // Not in an effect's clean-up: Android unmounts the app when the user backs out of it.
  useEffect(
    () =>
      services.session.store.subscribe(({ status }) => {
        if (status === 'signedOut') void cancelNotifications(services)
      }),
    [services],
  )
}
