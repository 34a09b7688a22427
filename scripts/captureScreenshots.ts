// Captures the README's screenshots from the demo account. Needs `npm run dev` to be running.
import path from 'node:path'

import type { Page } from '@playwright/test'

import { launchChromium } from './launchChromium'

const DEV_CLIENT_URL = 'http://localhost:8081'
const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/screenshots')
const PHONE_VIEWPORT = { width: 390, height: 844 }
const DESKTOP_VIEWPORT = { width: 1280, height: 800 }
const FIRST_BUNDLE_TIMEOUT_MS = 180_000
const SETTLE_DELAY_MS = 1500

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0)
  await page.waitForTimeout(SETTLE_DELAY_MS)
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) })
}

async function pressControl(
  page: Page,
  role: 'button' | 'tab',
  name: string | RegExp,
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).first().click()
}

async function captureScreens(page: Page): Promise<void> {
  // Fast Refresh would draw its badge over a screenshot whenever a file is saved.
  await page.routeWebSocket(/\/hot$/, () => undefined)
  await page.goto(DEV_CLIENT_URL, { timeout: FIRST_BUNDLE_TIMEOUT_MS })
  await pressControl(page, 'button', 'Try the demo account')
  const leadCard = page.getByTestId('shortlist-card').first()
  await leadCard.waitFor()
  await saveScreenshot(page, 'today')

  await page.emulateMedia({ colorScheme: 'dark' })
  await saveScreenshot(page, 'today-dark')
  await page.emulateMedia({ colorScheme: 'light' })

  await page.setViewportSize(DESKTOP_VIEWPORT)
  await saveScreenshot(page, 'desktop')
  await page.setViewportSize(PHONE_VIEWPORT)

  await pressControl(page, 'button', /Palma Travel proposal/)
  await saveScreenshot(page, 'meeting')
  await pressControl(page, 'button', 'Back')

  await leadCard.getByRole('button').first().click()
  await saveScreenshot(page, 'contact')
  await pressControl(page, 'button', 'Back')

  await pressControl(page, 'button', 'Draft a message')
  await page.getByText('Based on').waitFor()
  await saveScreenshot(page, 'draft')
  await pressControl(page, 'button', 'Back')

  await pressControl(page, 'button', 'Your week')
  await saveScreenshot(page, 'week')
  await pressControl(page, 'button', 'Back')

  for (const tabName of ['Signals', 'Contacts', 'Briefcase']) {
    await pressControl(page, 'tab', new RegExp(`^${tabName}`))
    await saveScreenshot(page, tabName.toLowerCase())
  }
}

async function captureScreenshots(): Promise<void> {
  const browser = await launchChromium()
  try {
    await captureScreens(await browser.newPage({ viewport: PHONE_VIEWPORT, deviceScaleFactor: 2 }))
  } finally {
    await browser.close()
  }
}

void captureScreenshots()
