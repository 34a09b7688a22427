import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { createElement } from 'react'
import { Platform } from 'react-native'

import { createReleaseServices } from '@/services/createReleaseServices'
import { startServiceWorker } from '@/services/release/startServiceWorker'
import { refreshNotifications } from '@/services/reminders/refreshNotifications'

import { App } from './App'

function getApiBaseUrl(): string {
  // The server that serves the desktop client is also its API.
  if (Platform.OS === 'web') return window.location.origin
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl
  if (typeof apiUrl !== 'string') throw new Error('WARMLIST_API_URL was not set for this build')
  return apiUrl
}

const services = createReleaseServices({
  apiBaseUrl: getApiBaseUrl(),
  onLockAcquired: startServiceWorker,
})

services.backgroundTask.defineTask(() => refreshNotifications(services))
registerRootComponent(() => createElement(App, { services }))
