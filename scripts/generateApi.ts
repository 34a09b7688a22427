/**
 * Writes server/openapi.json and the API client in src/types/generated.
 * With --check it writes nothing, and exits with 1 if either is out of date.
 */
import { execFileSync, spawnSync } from 'node:child_process'
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const DESCRIPTION_PATH = 'server/openapi.json'
const CLIENT_DIRECTORY = 'src/types/generated'

function readServerDescription(): string {
  return execFileSync('server/.venv/bin/python', ['-m', 'warmlist.openapi'], { encoding: 'utf8' })
}

/** The app treats ids as opaque strings, so their UUID format is not validated. */
function omitUuidFormat(key: string, value: unknown): unknown {
  return key === 'format' && value === 'uuid' ? undefined : value
}

async function generateClient(description: string, outputDirectory: string): Promise<void> {
  const { createClient } = await import('@hey-api/openapi-ts')
  await createClient({
    input: JSON.parse(description, omitUuidFormat),
    output: outputDirectory,
    logs: { level: 'silent', file: false },
    plugins: [
      { name: '@hey-api/client-axios', throwOnError: true },
      '@hey-api/typescript',
      'zod',
      {
        name: '@hey-api/sdk',
        auth: false,
        validator: { response: true },
        operations: { strategy: 'single', containerName: 'WarmlistApi', nesting: 'operationId' },
      },
    ],
  })
}

function arePathsEqual(firstPath: string, secondPath: string): boolean {
  return spawnSync('git', ['diff', '--no-index', '--quiet', firstPath, secondPath]).status === 0
}

async function main(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'warmlist-api-'))
  const descriptionPath = path.join(temporaryDirectory, 'openapi.json')
  const clientDirectory = path.join(temporaryDirectory, 'client')
  try {
    const description = readServerDescription()
    writeFileSync(descriptionPath, description)
    await generateClient(description, clientDirectory)

    if (!process.argv.includes('--check')) {
      cpSync(descriptionPath, DESCRIPTION_PATH)
      cpSync(clientDirectory, CLIENT_DIRECTORY, { recursive: true })
    } else if (
      !arePathsEqual(descriptionPath, DESCRIPTION_PATH) ||
      !arePathsEqual(clientDirectory, CLIENT_DIRECTORY)
    ) {
      console.error(
        `${DESCRIPTION_PATH} or ${CLIENT_DIRECTORY} is out of date; run "npm run generate:api"`,
      )
      process.exitCode = 1
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true })
  }
}

void main()
