import { execFileSync } from 'node:child_process'
import path from 'node:path'

import { REPOSITORY_ROOT } from './backend'

/** Exports the release client for the server to serve, unless WEB_CLIENT_DIRECTORY names one. */
export function exportWebClient(): void {
  if (process.env.WEB_CLIENT_DIRECTORY) return
  execFileSync('npm', ['run', '--silent', 'export'], {
    cwd: REPOSITORY_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  process.env.WEB_CLIENT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist', 'web')
}
