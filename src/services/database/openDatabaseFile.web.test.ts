import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'

import { MAX_RELOAD_COUNT, openDatabaseFile } from './openDatabaseFile.web'

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }))

const LOCKED_ERROR = new Error(
  'Access Handles cannot be created if there is another open Access Handle',
)
const openDatabase = jest.mocked(openDatabaseAsync)

beforeEach(() => {
  jest.useFakeTimers()
  const items = new Map<string, string>()
  const sessionStorage = {
    getItem: (key: string) => items.get(key) ?? null,
    setItem: (key: string, value: string) => items.set(key, value),
    removeItem: (key: string) => items.delete(key),
  }
  Object.assign(globalThis, { sessionStorage })
})

afterEach(() => jest.useRealTimers())

/** Opens the database as each load of the page does, until a load causes no reload. */
async function countReloads(): Promise<number> {
  const reload = jest.fn(() => void openDatabaseFile('test.db').catch(() => undefined))
  Object.defineProperty(globalThis, 'location', { value: { reload }, configurable: true })
  openDatabaseFile('test.db').catch(() => undefined)
  await jest.advanceTimersByTimeAsync(60_000)
  return reload.mock.calls.length
}

it('reloads the page until the other worker has released the files', async () => {
  openDatabase.mockResolvedValue({} as SQLiteDatabase).mockRejectedValueOnce(LOCKED_ERROR)

  expect(await countReloads()).toBe(1)
})

it('stops reloading if the files stay locked', async () => {
  openDatabase.mockRejectedValue(LOCKED_ERROR)

  expect(await countReloads()).toBe(MAX_RELOAD_COUNT)
})

it('reloads again when the user retries', async () => {
  openDatabase.mockRejectedValue(LOCKED_ERROR)
  await countReloads()
  openDatabase.mockResolvedValue({} as SQLiteDatabase)
  openDatabase.mockRejectedValueOnce(new Error('Invalid VFS state'))

  expect(await countReloads()).toBe(1)
})

it('rejects with any other error', async () => {
  openDatabase.mockRejectedValue(new Error('disk is full'))

  await expect(openDatabaseFile('test.db')).rejects.toThrow('disk is full')
})
