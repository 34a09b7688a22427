import { type ChildProcess, spawn } from 'node:child_process'
import { connect } from 'node:net'
import path from 'node:path'
import { setTimeout } from 'node:timers/promises'

const POLL_INTERVAL_MS = 250

/** Starts the server's dev entry, which creates, migrates and seeds its database. */
export function spawnDevServer(port: number, extraArguments: string[] = []): ChildProcess {
  return spawn(
    'poetry',
    ['run', 'python', '-m', 'dev', '--port', String(port), ...extraArguments],
    {
      cwd: path.join(__dirname, '../server'),
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  ).on('error', (error) => {
    console.error(`Could not run poetry, which the server needs: ${error.message}`)
    process.exit(1)
  })
}

export function isListening(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, '127.0.0.1')
    socket.on('error', () => resolve(false))
    socket.on('connect', () => socket.end(() => resolve(true)))
  })
}

/** Resolves to true once `port` accepts connections, or to false if `child` exits first. */
export async function waitUntilListening(child: ChildProcess, port: number): Promise<boolean> {
  while (child.exitCode === null && child.signalCode === null) {
    if (await isListening(port)) return true
    await setTimeout(POLL_INTERVAL_MS)
  }
  return false
}
