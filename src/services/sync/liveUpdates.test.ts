import { createLiveUpdates } from './liveUpdates'

function startLiveUpdates() {
  const openSocket = jest.fn((url: string) => {
    return { url, send: jest.fn(), close: jest.fn(), onopen: null, onmessage: null, onclose: null }
  })
  const requestSync = jest.fn()
  const options = {
    apiBaseUrl: 'https://api.example.com',
    token: 'secret',
    openSocket,
    requestSync,
  }
  const liveUpdates = createLiveUpdates(options)
  liveUpdates.reconnect()
  return { liveUpdates, openSocket, requestSync, socket: openSocket.mock.results[0]?.value }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('sends the token as the first message and not in the URL', () => {
  const { socket } = startLiveUpdates()

  socket.onopen()

  expect(socket.url).toBe('wss://api.example.com/sync/live')
  expect(socket.send.mock.calls).toEqual([['{"token":"secret"}']])
})

it('reconnects after the socket closes', () => {
  const { socket, openSocket } = startLiveUpdates()

  socket.onclose()
  jest.advanceTimersByTime(1000)

  expect(openSocket).toHaveBeenCalledTimes(2)
})

it('requests a sync after the socket closes', () => {
  const { socket, requestSync } = startLiveUpdates()

  socket.onclose()

  expect(requestSync).toHaveBeenCalledTimes(1)
})

it('closes the previous socket on reconnect', () => {
  const { socket, liveUpdates } = startLiveUpdates()

  liveUpdates.reconnect()

  expect(socket.close).toHaveBeenCalledTimes(1)
})

it('does not reconnect after stop', () => {
  const { socket, liveUpdates, openSocket } = startLiveUpdates()
  socket.onclose()

  liveUpdates.stop()
  jest.advanceTimersByTime(600_000)

  expect(openSocket).toHaveBeenCalledTimes(1)
})
