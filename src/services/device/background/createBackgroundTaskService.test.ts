import { createBackgroundTaskService } from './createBackgroundTaskService'

const mockExecutors = new Map<string, () => Promise<unknown>>()
const mockRegisteredNames = new Set<string>()

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, executor: () => Promise<unknown>) => mockExecutors.set(name, executor),
}))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name: string) => {
    await Promise.resolve()
    mockRegisteredNames.add(name)
  },
  unregisterTaskAsync: async (name: string) => mockRegisteredNames.delete(name),
}))

beforeEach(() => mockRegisteredNames.clear())

it('reports a rejected task to the system as failed', async () => {
  createBackgroundTaskService().defineTask(() => Promise.reject(new Error('offline')))

  expect(await mockExecutors.get('refresh-notifications')?.()).toBe(2)
})

it('registers the task under its defined name', async () => {
  await createBackgroundTaskService().setIsEnabled(true)

  expect([...mockRegisteredNames]).toEqual(['refresh-notifications'])
})

it('leaves the task unregistered when disabling overlaps enabling', async () => {
  const service = createBackgroundTaskService()

  await Promise.all([service.setIsEnabled(true), service.setIsEnabled(false)])

  expect([...mockRegisteredNames]).toEqual([])
})
