// Starts the dev API and then Expo, and stops each when the other exits.
import { type ChildProcess, spawn } from 'node:child_process'
import path from 'node:path'

import { isListening, spawnDevServer, waitUntilListening } from './devServer'

const DEV_API_PORT = 8000

const children: ChildProcess[] = []

function stopChildren(): void {
  children.forEach((child) => child.kill('SIGTERM'))
}

function superviseProcess(child: ChildProcess): ChildProcess {
  children.push(child)
  return child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0
    stopChildren()
  })
}

async function startDev(): Promise<void> {
  if (await isListening(DEV_API_PORT)) {
    console.error(`Port ${DEV_API_PORT}, which the dev API needs, is already in use.`)
    process.exit(1)
  }
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren)
  const server = superviseProcess(spawnDevServer(DEV_API_PORT, process.argv.slice(2)))
  // Expo starts second, so that it cannot bury the message of a server that fails to start.
  if (!(await waitUntilListening(server, DEV_API_PORT))) return
  superviseProcess(
    spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client'], {
      cwd: path.join(__dirname, '..'),
      stdio: 'inherit',
    }),
  )
}

void startDev()
