import { computeRetryDelayMs } from '@/utils/retryingRunner'

export type LiveSocket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>

type LiveUpdatesOptions = {
  apiBaseUrl: string
  token: string
  openSocket: (url: string) => LiveSocket
  requestSync: () => void
}

export type LiveUpdates = {
  /** Opens a new socket. One that was open during sleep or a network change may be dead. */
  reconnect: () => void
  stop: () => void
}

/** Requests a sync whenever the server announces a new version. */
export function createLiveUpdates(options: LiveUpdatesOptions): LiveUpdates {
  const { apiBaseUrl, token, openSocket, requestSync } = options
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/sync/live`
  let currentSocket: LiveSocket | null = null
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0

  function stop(): void {
    clearTimeout(reconnectTimer)
    if (!currentSocket) return
    currentSocket.onopen = currentSocket.onmessage = currentSocket.onclose = null
    currentSocket.close()
    currentSocket = null
  }

  function reconnect(): void {
    stop()
    const socket = openSocket(url)
    currentSocket = socket
    socket.onopen = () => socket.send(JSON.stringify({ token }))
    socket.onmessage = () => {
      failureCount = 0
      requestSync()
    }
    socket.onclose = () => {
      failureCount += 1
      reconnectTimer = setTimeout(reconnect, computeRetryDelayMs(failureCount))
      // The sync finds the cause: a revoked token gives a 401, and an outage shows as offline.
      requestSync()
    }
  }

  return { reconnect, stop }
}
