// Writes the service worker of an exported desktop client: tsx generateServiceWorker.ts DIRECTORY
import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { generateSW } from 'workbox-build'

const BASE_PATH = '/app/'
const MAX_FILE_BYTES = 32 * 1024 * 1024
/** `/`, `/app` and everything below it. Workbox matches the path with its query. */
const CLIENT_URL_PATTERN = /^\/(app(\/.*)?)?(\?.*)?$/

function computeIntegrity(filePath: string): string {
  return `sha256-${createHash('sha256').update(readFileSync(filePath)).digest('base64')}`
}

async function generateServiceWorker(directory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(directory, 'service-worker.js'),
    globDirectory: directory,
    globPatterns: ['**/*'],
    // Replaces the default, which skips assets/node_modules with the fonts and SQLite.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    manifestTransforms: [
      (entries) => ({
        manifest: entries.map((entry) => ({
          ...entry,
          // During a deployment the server may answer with files of two releases.
          integrity: computeIntegrity(path.join(directory, entry.url)),
        })),
      }),
    ],
    navigateFallback: `${BASE_PATH}index.html`,
    navigateFallbackAllowlist: [CLIENT_URL_PATTERN],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  })
  // A warning means that a file was left out, so the client would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
}

const [directory] = process.argv.slice(2)
if (!directory) throw new Error('the directory of the exported client is required')
void generateServiceWorker(directory)
