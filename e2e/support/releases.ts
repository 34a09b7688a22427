import { execFileSync } from 'node:child_process'
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { REPOSITORY_ROOT } from './backend'

export const NEXT_RELEASE_SUFFIX = '-next.js'

/** Copies the exported client to `directory` as a release that shares no script name with it. */
export function buildNextRelease(directory: string): void {
  cpSync(process.env.WEB_CLIENT_DIRECTORY ?? '', directory, { recursive: true })
  const scriptDirectory = path.join(directory, '_expo/static/js/web')
  const scriptNames = readdirSync(scriptDirectory)
  const renameScripts = (text: string): string =>
    scriptNames.reduce(
      (result, name) => result.replaceAll(name, name.replace(/\.js$/, NEXT_RELEASE_SUFFIX)),
      text,
    )

  const scriptPaths = scriptNames.map((name) => path.join(scriptDirectory, name))
  for (const filePath of [...scriptPaths, path.join(directory, 'index.html')]) {
    const content = readFileSync(filePath, 'utf8')
    rmSync(filePath)
    writeFileSync(renameScripts(filePath), renameScripts(content))
  }
  execFileSync('npx', ['tsx', 'scripts/generateServiceWorker.ts', directory], {
    cwd: REPOSITORY_ROOT,
  })
}
