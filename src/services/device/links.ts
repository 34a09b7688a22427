import { openBrowserAsync } from 'expo-web-browser'
import { Linking } from 'react-native'

import { presentNativeModal } from '@/stores/nativeModalStore'

export async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url)
}

export async function openWebPage(url: string): Promise<void> {
  if (!/^https?:\/\//i.test(url)) throw new Error('url must use the http or https scheme')
  await presentNativeModal(() => openBrowserAsync(url))
}
