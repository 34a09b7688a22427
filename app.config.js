const path = require('node:path')

const { version } = require('./package.json')

const APPLICATION_ID = 'com.warmlist.app'
const BACKGROUND = { light: '#F3EFE7', dark: '#0D1614' }
const ICON_BACKGROUND = '#14211D'
const ACCENT = '#FF7A47'
const MICROPHONE_PERMISSION =
  'Warmlist records the voice notes you make after a meeting, and uploads them to your Warmlist account to pick out follow-ups.'
// `canOpenURL` sees the apps of these schemes only if they are declared. https needs no entry.
const LINK_SCHEMES = ['mailto', 'sms', 'tel']

/** Outside EAS, only a release build for phones sets the server's address. */
function isPhoneRelease(projectRoot) {
  if (projectRoot !== __dirname || process.env.EAS_BUILD_PROFILE === 'development') return false
  return Boolean(process.env.EAS_BUILD || process.env.WARMLIST_API_URL)
}

/** Store review requires the two pages, which the app reads in src/constants/legalLinks.ts. */
function requireReleaseUrls() {
  const urls = {
    WARMLIST_API_URL: process.env.WARMLIST_API_URL,
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
  }
  for (const [name, url] of Object.entries(urls)) {
    if (!url?.startsWith('https://')) {
      throw new Error(`${name} must be an https:// address, got ${url}`)
    }
  }
}

/** Builds the Expo config. `projectRoot` is the repository root, or dev/ for the dev entry. */
module.exports = ({ projectRoot }) => {
  if (isPhoneRelease(projectRoot)) requireReleaseUrls()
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
        LSApplicationQueriesSchemes: LINK_SCHEMES,
        // Without this, Save Image in the share sheet of a briefcase file terminates the app.
        NSPhotoLibraryAddUsageDescription:
          'Warmlist adds the briefcase picture or video that you choose to save to Photos.',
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
      require.resolve('./modules/backup-exclusion/app.plugin'),
      [
        'expo-audio',
        {
          microphonePermission: MICROPHONE_PERMISSION,
          enableBackgroundPlayback: false,
        },
      ],
      'expo-background-task',
      [
        'expo-build-properties',
        {
          // An app built with Xcode 27 crashes at launch without the scene life cycle.
          ios: { enableSceneSupport: true },
          android: {
            manifestQueries: {
              intent: LINK_SCHEMES.map((scheme) => ({ action: 'VIEW', data: { scheme } })),
            },
          },
        },
      ],
      // expo-calendar reports Android's permission as granted only with WRITE_CALENDAR too, so it stays.
      [
        'expo-calendar',
        {
          calendarPermission:
            'Warmlist reads the times, titles and guests of your meetings, and uploads them to your Warmlist account to log them and brief you. It never changes your calendar.',
          remindersPermission: false,
        },
      ],
      [
        'expo-contacts',
        {
          contactsPermission:
            'Warmlist reads names, emails, phone numbers, jobs, addresses, links, birthdays and lists, and uploads them to your Warmlist account to build your follow-up list. Nobody is messaged.',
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
    extra: { apiUrl: process.env.WARMLIST_API_URL },
  }
}
