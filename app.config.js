const path = require('node:path')

const { version } = require('./package.json')

const APPLICATION_ID = 'com.warmlist.app'
const BACKGROUND = { light: '#F3EFE7', dark: '#0D1614' }
const ICON_BACKGROUND = '#14211D'
const ACCENT = '#FF7A47'
const MICROPHONE_PERMISSION = 'Warmlist records the voice notes you make after a meeting.'

/** Builds the Expo config. `projectRoot` is the repository root, or dev/ for the dev entry. */
module.exports = ({ projectRoot }) => {
  const apiUrl = process.env.WARMLIST_API_URL
  if (process.env.EAS_BUILD && !apiUrl?.startsWith('https://')) {
    throw new Error(`WARMLIST_API_URL must be an https:// address, got ${apiUrl}`)
  }
  const getAssetPath = (name) => path.relative(projectRoot, path.join(__dirname, 'assets', name))

  return {
    name: 'Warmlist',
    slug: 'warmlist',
    description: 'A short list each morning of the people worth reaching.',
    version,
    scheme: 'warmlist',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND.light,
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      // The device database holds the user's whole network, and the server restores it anyway.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('monochrome-icon.png'),
        backgroundColor: ICON_BACKGROUND,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_CONTACTS',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    web: { output: 'single', favicon: getAssetPath('favicon.png'), themeColor: BACKGROUND.light },
    plugins: [
      [
        'expo-audio',
        {
          microphonePermission: MICROPHONE_PERMISSION,
          enableBackgroundPlayback: false,
        },
      ],
      // expo-calendar reports Android's permission as granted only with WRITE_CALENDAR too, so it stays.
      [
        'expo-calendar',
        {
          calendarPermission:
            'Warmlist reads the times, titles and guests of your meetings to log them and brief you. It never changes your calendar.',
          remindersPermission: false,
        },
      ],
      [
        'expo-contacts',
        {
          contactsPermission:
            'Warmlist reads names, contact details, cities and birthdays to build your follow-up list. Nobody is messaged.',
        },
      ],
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: ACCENT }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      // The app never asks for speech recognition, but the App Store requires the text of a linked API.
      [
        'expo-speech-recognition',
        {
          microphonePermission: MICROPHONE_PERMISSION,
          speechRecognitionPermission: 'Warmlist turns your voice notes into text on this device.',
        },
      ],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-light.png'),
          imageWidth: 180,
          backgroundColor: BACKGROUND.light,
          dark: { image: getAssetPath('splash-dark.png'), backgroundColor: BACKGROUND.dark },
        },
      ],
    ],
    experiments: { baseUrl: '/app' },
    extra: { apiUrl },
  }
}
