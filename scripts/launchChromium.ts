import { execFileSync } from 'node:child_process'

import { type Browser, chromium } from '@playwright/test'

/** Launches the browser at CHROMIUM_PATH, or else the `chromium` on the PATH. */
export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  return chromium.launch({ executablePath })
}
