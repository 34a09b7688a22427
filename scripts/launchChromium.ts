import { execFileSync } from 'node:child_process'

import { type Browser, chromium } from '@playwright/test'

/** Returns CHROMIUM_PATH, or else the `chromium` on the PATH. */
export function findChromiumPath(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  )
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath() })
}
