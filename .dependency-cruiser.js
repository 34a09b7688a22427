/** The directories of src/, from the top. A module imports only its own layer and those below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  // A store holds the state of a service, and is typed by it.
  ['services', 'stores'],
  ['utils'],
  ['constants'],
  ['types'],
]

const TEST_FILE = '\\.test\\.tsx?$'

const matchDirectories = (layers) => `^src/(${layers.flat().join('|')})/`

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `no-import-above-${layer[0]}`,
  severity: 'error',
  from: { path: matchDirectories([layer]) },
  to: { path: matchDirectories(LAYERS.slice(0, index + 1)) },
}))

module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: 'no-module-outside-layers',
      severity: 'error',
      from: {},
      to: { path: '^src/', pathNot: matchDirectories(LAYERS) },
    },
    { name: 'no-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-dev-code-in-release',
      severity: 'error',
      from: { path: '^(src/|modules/|App\\.tsx|index\\.ts)' },
      to: { path: '^(dev|test|e2e)/' },
    },
  ],
  options: {
    exclude: [TEST_FILE, 'node_modules', '^src/types/generated/'],
    tsConfig: { fileName: 'tsconfig.json' },
    // Counts `import type` too.
    tsPreCompilationDeps: true,
  },
}
