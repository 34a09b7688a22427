const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const typescriptEslint = require('typescript-eslint')

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**']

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
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}', 'modules/**/*.{ts,tsx}'],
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
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass fakes in from the dev entry instead of branching.' },
      ],
    },
  },
])
