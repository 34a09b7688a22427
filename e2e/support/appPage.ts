import { expect, type Locator, type Page } from '@playwright/test'

import { createApiClient } from '@/services/api/createApiClient'
import type { WarmlistApi } from '@/types/generated'

import type { Backend } from './backend'

export type PickedFile = { name: string; mimeType: string; buffer: Buffer }

/** Drives the client as a user does: by roles, labels and visible text. */
export class AppPage {
  constructor(
    readonly page: Page,
    private readonly backend: Backend,
    private readonly serverUrl: string,
  ) {}

  get cards(): Locator {
    return this.page.getByTestId('shortlist-card')
  }

  /** Screens below the current one stay in the DOM, and a dialog comes after its screen. */
  private static getTopmost(locator: Locator): Locator {
    return locator.filter({ visible: true }).last()
  }

  getButton(name: string | RegExp): Locator {
    return AppPage.getTopmost(this.page.getByRole('button', { name, exact: true }))
  }

  getField(label: string): Locator {
    return AppPage.getTopmost(this.page.getByLabel(label, { exact: true }))
  }

  getText(text: string | RegExp): Locator {
    return AppPage.getTopmost(this.page.getByText(text, { exact: true }))
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).click()
  }

  selectRadio(name: string): Promise<void> {
    return AppPage.getTopmost(this.page.getByRole('radio', { name, exact: true })).click()
  }

  async openPath(path: string): Promise<void> {
    await this.page.goto(`${this.serverUrl}/app${path}`)
  }

  /** Uses the tab bar on a phone and the sidebar on a desktop. */
  async openTab(name: string): Promise<void> {
    const tabBarItem = this.page.getByRole('tab', { name })
    await tabBarItem.or(this.page.getByRole('navigation').getByLabel(name)).click()
  }

  async pickFile(buttonName: string, file: PickedFile): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser')
    await this.pressButton(buttonName)
    await (await fileChooser).setFiles(file)
  }

  /** Records until the timer shows a time that the pattern `timerText` matches. */
  async recordNote(timerText: string): Promise<void> {
    await this.pressButton('Start recording')
    await expect(this.getText(new RegExp(`^${timerText}`))).toBeVisible()
    await this.pressButton('Stop recording')
  }

  /** Returns an API client with this device's token. */
  async getApi(): Promise<WarmlistApi> {
    const credentials = await this.page.evaluate(() => localStorage.getItem('warmlist.session'))
    const { token } = JSON.parse(credentials ?? '{}')
    return createApiClient({ apiBaseUrl: this.serverUrl, token }).api
  }

  /** Revokes this device's token on the server. */
  async expireSession(): Promise<void> {
    await (await this.getApi()).signOut()
    await expect(this.getText(/You've been signed out/)).toBeVisible()
  }

  /** Returns the mailed code. */
  async requestCode(email: string): Promise<string> {
    await this.pressButton('Sign in')
    await this.getField('Email').fill(email)
    await this.pressButton('Send code')
    return this.backend.takeSignInCode(email)
  }

  async signIn(email: string): Promise<void> {
    await this.openPath('/')
    await this.submitSignIn(email)
    // A test that goes offline must not interrupt the service worker's download.
    await this.page.waitForFunction(() => navigator.serviceWorker.controller)
  }

  /** Signs in from the sign-in screen that is already open. */
  async submitSignIn(email: string): Promise<void> {
    const code = await this.requestCode(email)
    await this.getField('6-digit code').fill(code)
    await expect(this.getField('6-digit code')).toBeHidden()
  }
}
