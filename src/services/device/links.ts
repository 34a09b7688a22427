import { openBrowserAsync } from 'expo-web-browser'
import { Linking, Platform } from 'react-native'

import { presentNativeModal } from '@/stores/nativeModalStore'

/** iOS asks before it dials, and reports Cancel as it reports a device that cannot call. */
async function isCancelledCall(url: string): Promise<boolean> {
  return Platform.OS === 'ios' && url.startsWith('tel:') && Linking.canOpenURL(url)
}

export async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url)
  } catch (error) {
    if (!(await isCancelledCall(url))) throw error
  }
}

export async function openWebPage(url: string): Promise<void> {
  if (!/^https?:\/\//i.test(url)) throw new Error('url must use the http or https scheme')
  await presentNativeModal(() => openBrowserAsync(url))
}
