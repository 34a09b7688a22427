/** Checks the Info.plist and Android manifest that the config plugins produce. */
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins'

import easConfig from '../eas.json'

type NativeConfig = {
  ios: { infoPlist: InfoPlist }
  android: { manifest: AndroidConfig.Manifest.AndroidManifest }
}

const ROOT_DIRECTORY = path.join(__dirname, '..')
const STORE_BUILD = {
  EAS_BUILD: 'true',
  EAS_BUILD_PROFILE: 'production',
  WARMLIST_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
}

function runNode(commandArguments: string[], variables: Record<string, string> = {}): string {
  const env = {
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    ...variables,
  } as const
  return execFileSync(process.execPath, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  })
}

function introspectConfig(): NativeConfig {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json']
  return JSON.parse(runNode(command, STORE_BUILD))._internal.modResults
}

function evaluateConfig(variables: Record<string, string>): void {
  runNode(['--eval', "require('./app.config')({ projectRoot: process.cwd() })"], variables)
}

function listLinkedClasses(platform: 'apple' | 'android'): string {
  const cli = require.resolve('expo/bin/autolinking')
  return runNode([cli, 'resolve', '--platform', platform, '--json'])
}

const { ios, android } = introspectConfig()
const { infoPlist } = ios
const { manifest } = android.manifest

describe('iOS', () => {
  it('adopts the scene life cycle', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    })
  })

  it.each([
    'NSContactsUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCalendarsFullAccessUsageDescription',
    'NSMicrophoneUsageDescription',
  ])('discloses the upload in %s', (key) => {
    expect(infoPlist[key]).toContain('uploads them to your Warmlist account')
  })

  it("declares the purpose that the share sheet's Save Image requires", () => {
    expect(infoPlist.NSPhotoLibraryAddUsageDescription).toContain('save to Photos')
  })

  it('declares the schemes of the links that it opens', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['mailto', 'sms', 'tel'])
  })

  it('declares the background task, and no background audio', () => {
    // Prebuild applies the plugin of expo-task-manager, which adds `fetch`.
    expect(infoPlist.UIBackgroundModes?.sort()).toEqual(['fetch', 'processing'])
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ])
  })

  it('links the backup exclusion and the store module', () => {
    const linkedClasses = listLinkedClasses('apple')

    expect(linkedClasses).toContain('"BackupExclusionSubscriber"')
    expect(linkedClasses).toContain('"StoreBillingModule"')
  })
})

describe('Android', () => {
  it('turns off backups and names the rules for device transfers', () => {
    expect(manifest.application?.[0]?.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
  })

  it.each(['cloud-backup', 'device-transfer'])('excludes every domain from %s', (element) => {
    const rulesPath = path.join(
      ROOT_DIRECTORY,
      'modules/backup-exclusion/data_extraction_rules.xml',
    )
    const rules = readFileSync(rulesPath, 'utf8').split(element)[1] ?? ''

    const domains = [...rules.matchAll(/<exclude domain="(\w+)" path="\."/g)].map(
      ([, name]) => name,
    )

    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external'])
  })

  it('declares the schemes of the links that it opens', () => {
    const schemes = manifest.queries
      .flatMap((query) => query.intent ?? [])
      .flatMap((intent) => intent.data ?? [])
      .map((data) => data.$['android:scheme'])

    expect(schemes).toEqual(['https', 'mailto', 'sms', 'tel'])
  })

  it('requests only the permissions that it uses', () => {
    const names = manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))

    expect(names?.sort()).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_CALENDAR',
      'READ_CONTACTS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_CALENDAR',
    ])
  })

  it('links the audio focus and store modules', () => {
    const linkedClasses = listLinkedClasses('android')

    expect(linkedClasses).toContain('expo.modules.audiofocus.AudioFocusModule')
    expect(linkedClasses).toContain('expo.modules.storebilling.StoreBillingModule')
  })
})

describe('build settings', () => {
  it.each(['WARMLIST_API_URL', 'EXPO_PUBLIC_PRIVACY_URL', 'EXPO_PUBLIC_TERMS_URL'])(
    'fails a store build without %s',
    (name) => {
      expect(() => evaluateConfig({ ...STORE_BUILD, [name]: '' })).toThrow(
        `${name} must be an https:// address`,
      )
    },
  )

  it('fails a release without the links outside EAS too', () => {
    expect(() => evaluateConfig({ WARMLIST_API_URL: 'https://api.example.com' })).toThrow(
      'EXPO_PUBLIC_PRIVACY_URL must be',
    )
  })

  it('needs no setting for a development build', () => {
    expect(easConfig.build.development.developmentClient).toBe(true)
    expect(() =>
      evaluateConfig({ EAS_BUILD: 'true', EAS_BUILD_PROFILE: 'development' }),
    ).not.toThrow()
  })
})
