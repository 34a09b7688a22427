import { computeRetryDelayMs, createRetryingRunner } from './retryingRunner'

beforeEach(() => {
  jest.useFakeTimers()
  jest.spyOn(Math, 'random').mockReturnValue(1)
})

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

it('doubles the retry delay up to a minute', () => {
  expect([1, 2, 3, 7, 5000].map(computeRetryDelayMs)).toEqual([1000, 2000, 4000, 60_000, 60_000])
})

it('retries a failing task with backoff until it succeeds', async () => {
  const error = new Error('unreachable')
  const task = jest.fn().mockRejectedValueOnce(error).mockRejectedValueOnce(error)
  createRetryingRunner(task).requestRun()

  await jest.advanceTimersByTimeAsync(2999)
  expect(task).toHaveBeenCalledTimes(2)
  await jest.advanceTimersByTimeAsync(600_000)
  expect(task).toHaveBeenCalledTimes(3)
})

it('runs once more for all requests made during a run', async () => {
  const task = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)))
  const runner = createRetryingRunner(task)
  runner.requestRun()
  await jest.advanceTimersByTimeAsync(50)

  runner.requestRun()
  runner.requestRun()
  await jest.runAllTimersAsync()

  expect(task).toHaveBeenCalledTimes(2)
})

it('does not retry after stop', async () => {
  const task = jest.fn().mockRejectedValue(new Error('unreachable'))
  const runner = createRetryingRunner(task)
  await expect(runner.run()).rejects.toThrow('unreachable')

  runner.stop()
  await jest.advanceTimersByTimeAsync(600_000)

  expect(task).toHaveBeenCalledTimes(1)
})
