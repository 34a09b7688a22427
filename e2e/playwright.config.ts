import { defineConfig } from '@playwright/test'

import { findChromiumPath } from '../scripts/launchChromium'
import { SPEECH_PATH } from './support/globalSetup'

export default defineConfig({
  testDir: 'flows',
  outputDir: '../test-results',
  globalSetup: './support/globalSetup.ts',
  // Each worker starts its own server and database.
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-audio-capture=${SPEECH_PATH}`,
      ],
    },
  },
  projects: [
    { name: 'desktop', use: { viewport: { width: 1280, height: 800 } } },
    { name: 'phone', use: { viewport: { width: 390, height: 844 } }, grep: /@phone/ },
  ],
})
