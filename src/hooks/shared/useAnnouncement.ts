import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has VoiceOver and TalkBack read each new `text`: only a browser announces the `alert` role. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
