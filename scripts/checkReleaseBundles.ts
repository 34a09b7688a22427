// Exports the release bundles and fails if any module in them comes from dev/, test/ or e2e/.
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const PLATFORMS = ['ios', 'android', 'web']
const FORBIDDEN_SOURCE = /^\/(dev|test|e2e)\/|^\/(src|modules)\/.*\.test\.tsx?$/
const RELEASE_ENTRY = '/index.ts'

function exportBundles(outputDirectory: string): void {
  // Expo ships no Hermes compiler for Linux on Arm.
  const bytecodeArguments =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--source-maps',
      '--output-dir',
      outputDirectory,
      ...bytecodeArguments,
    ],
    { cwd: path.join(__dirname, '..'), stdio: 'inherit' },
  )
}

/** Returns the path of every module in the platform's bundles, from the repository root. */
function readBundleSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform)
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap: { sources: string[] } = JSON.parse(
        readFileSync(path.join(bundleDirectory, fileName), 'utf8'),
      )
      return sourceMap.sources
    })
}

function checkSources(platform: string, sources: string[]): void {
  // Without this, a change in the format of source paths would make the check pass unnoticed.
  if (!sources.includes(RELEASE_ENTRY)) {
    throw new Error(`the ${platform} source maps do not list ${RELEASE_ENTRY}`)
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source))
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`)
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or e2e/`)
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'warmlist-bundles-'))
try {
  exportBundles(outputDirectory)
  for (const platform of PLATFORMS) {
    checkSources(platform, readBundleSources(outputDirectory, platform))
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true })
}
