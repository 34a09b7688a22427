/** The release server on loopback, with a throwaway database and its own SMTP server. */
import { execFile, spawn, type ChildProcess } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs'
import { createServer, type AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'

import { startSmtpServer } from './smtpServer'
import { waitUntil } from './waitUntil'

export const REPOSITORY_ROOT = path.join(__dirname, '..', '..')

const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server')
const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python')
const WARMLIST = path.join(SERVER_DIRECTORY, '.venv/bin/warmlist')

type ServerOptions = {
  /** A free port by default. */
  port?: string
  /** WEB_CLIENT_DIRECTORY by default. */
  webClientDirectory?: string
}

export type Backend = {
  /** Starts one more `warmlist serve` process on the same database, and returns its URL. */
  startServer: (options?: ServerOptions) => Promise<string>
  stopServer: (url: string) => Promise<void>
  runCli: (...commandArguments: string[]) => Promise<string>
  /** Runs the server's Python in the server's environment, and returns its output. */
  runPython: (...commandArguments: string[]) => Promise<string>
  takeSignInCode: (email: string) => Promise<string>
  takeBackupCode: (email: string) => Promise<string>
  readLog: () => string
  stop: () => Promise<void>
}

async function runCommand(file: string, args: string[], env = process.env): Promise<string> {
  const { stdout } = await promisify(execFile)(file, args, { cwd: SERVER_DIRECTORY, env })
  return stdout.trim()
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1')
  await once(listener, 'listening')
  const { port } = listener.address() as AddressInfo
  await once(listener.close(), 'close')
  return port
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill('SIGTERM')) await once(child, 'exit')
}

export async function startBackend(): Promise<Backend> {
  const databaseName = `warmlist_e2e_${randomBytes(6).toString('hex')}`
  const databaseUrl = await runCommand(PYTHON, ['-m', 'dev.databases', 'create', databaseName])
  const directory = mkdtempSync(path.join(tmpdir(), 'warmlist-e2e-'))
  const logPath = path.join(directory, 'server.log')
  const logFile = openSync(logPath, 'a')
  const readLog = (): string => readFileSync(logPath, 'utf8')
  const smtpServer = await startSmtpServer()
  const childrenByUrl = new Map<string, ChildProcess>()
  // Covers a run that ends without calling `stop`.
  process.once('exit', () => childrenByUrl.forEach((child) => child.kill()))
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'warmlist@example.com',
    PUBLIC_URL: 'https://warmlist.example',
    STORAGE_DIRECTORY: path.join(directory, 'storage'),
  }

  return {
    async startServer(options = {}) {
      const { webClientDirectory = process.env.WEB_CLIENT_DIRECTORY } = options
      const port = options.port ?? String(await findFreePort())
      const url = `http://127.0.0.1:${port}`
      const child = spawn(WARMLIST, ['serve', '--port', port], {
        cwd: SERVER_DIRECTORY,
        env: { ...env, WEB_CLIENT_DIRECTORY: webClientDirectory },
        stdio: ['ignore', logFile, logFile],
      })
      childrenByUrl.set(url, child)
      await waitUntil('the server is ready', async () => {
        if (child.exitCode !== null) throw new Error(`warmlist serve exited:\n${readLog()}`)
        return (await fetch(`${url}/ready`).catch(() => null))?.ok
      })
      return url
    },
    async stopServer(url) {
      const child = childrenByUrl.get(url)
      if (child) await stopProcess(child)
    },
    runCli: (...commandArguments) => runCommand(WARMLIST, commandArguments, env),
    runPython: (...commandArguments) => runCommand(PYTHON, commandArguments, env),
    takeSignInCode: smtpServer.takeSignInCode,
    takeBackupCode: smtpServer.takeBackupCode,
    readLog,
    async stop() {
      await Promise.all([...childrenByUrl.values()].map(stopProcess))
      await smtpServer.stop()
      await runCommand(PYTHON, ['-m', 'dev.databases', 'drop', databaseName])
      rmSync(directory, { recursive: true })
    },
  }
}
