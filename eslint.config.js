const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const typescriptEslint = require('typescript-eslint')

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**']
const APP_FILES = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}', 'modules/**/*.{ts,tsx}']

const DEV_FLAG = {
  name: '__DEV__',
  message: 'Pass fakes in from the dev entry instead of branching.',
}

// Node and browsers have these, so no test fails on them.
const HERMES_MESSAGE = "Hermes, the phones' JavaScript engine, lacks it."
const GLOBALS_MISSING_IN_HERMES = [{ name: 'crypto' }, { name: 'Buffer' }]
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'globalThis', property: 'crypto' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
  },
]

const addHermesMessage = (restriction) => ({ ...restriction, message: HERMES_MESSAGE })

module.exports = defineConfig([
  globalIgnores(['server', 'dist', '**/.expo', 'src/types/generated', 'playwright-report']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // TypeScript reports these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // React Native renders text, not HTML.
      'react/no-unescaped-entities': 'off',
      'max-lines': ['error', { max: 300 }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message:
            'Import each icon from lucide-react-native/icons/<name>: Metro does not tree-shake.',
        },
      ],
      'no-restricted-globals': ['error', DEV_FLAG],
    },
  },
  {
    files: [...APP_FILES, 'dev/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        DEV_FLAG,
        ...GLOBALS_MISSING_IN_HERMES.map(addHermesMessage),
      ],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES.map(addHermesMessage)],
    },
  },
])
