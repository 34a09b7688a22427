import { handleOpenError } from './handleOpenError.web'

const reload = jest.fn()

beforeEach(() => {
  jest.useFakeTimers()
  Object.defineProperty(globalThis, 'location', { value: { reload }, configurable: true })
})

afterEach(() => jest.useRealTimers())

it('reloads the page while another worker holds the files', () => {
  const message = 'Access Handles cannot be created if there is another open Access Handle'

  void handleOpenError(new Error(message))
  jest.runOnlyPendingTimers()

  expect(reload).toHaveBeenCalledTimes(1)
})

it('rejects with any other error', async () => {
  await expect(handleOpenError(new Error('disk is full'))).rejects.toThrow('disk is full')
})
