import { setStringAsync } from 'expo-clipboard'
import { openBrowserAsync } from 'expo-web-browser'
import { Linking } from 'react-native'

import { presentNativeModal } from '@/stores/nativeModalStore'

export type DraftServices = {
  /** Hands a `mailto:`, `sms:` or `tel:` URL to its app. Rejects if the device has none. */
  openUrl: (url: string) => Promise<void>
  /** Opens an `http` or `https` address in the in-app browser, or a new tab on the desktop. */
  openWebPage: (url: string) => Promise<void>
  copyText: (text: string) => Promise<void>
}

export function createDraftServices(): DraftServices {
  return {
    async openUrl(url) {
      await Linking.openURL(url)
    },
    async openWebPage(url) {
      if (!/^https?:\/\//i.test(url)) throw new Error('url must use the http or https scheme')
      await presentNativeModal(() => openBrowserAsync(url))
    },
    async copyText(text) {
      if (!(await setStringAsync(text))) throw new Error('the clipboard refused the text')
    },
  }
}
