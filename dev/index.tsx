import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { Platform } from 'react-native'

import { createReleaseServices } from '@/services/createReleaseServices'
import { refreshNotifications } from '@/services/reminders/refreshNotifications'

import { App } from '../App'
import { DemoSignInButton } from './DemoSignInButton'
import { createFakeBilling } from './fakeBilling'

const DEV_API_PORT = 8000

/** The dev API runs on the machine that serves the bundle, so a phone finds it with no setting. */
function getApiBaseUrl(): string {
  const bundleHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri
  return `http://${new URL(`http://${bundleHost}`).hostname}:${DEV_API_PORT}`
}

const fakeBilling = createFakeBilling()
// Lets the debugger console choose the result of the next purchase.
Object.assign(globalThis, { fakeBilling })

const apiBaseUrl = getApiBaseUrl()
const services = {
  ...createReleaseServices({ apiBaseUrl }),
  createBillingService: fakeBilling.createBillingService,
}

services.backgroundTask.defineTask(() => refreshNotifications(services))
registerRootComponent(() => (
  <App services={services} signInAccessory={<DemoSignInButton apiBaseUrl={apiBaseUrl} />} />
))
