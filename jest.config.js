/** Packages that ship only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'country-to-currency',
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@exodus/bytes',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
]

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/modules'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpTests.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // Metro bundles the source. The worklets plugin misses the gestures in the CommonJS build.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  }
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file pays for transforming React Native when the cache is cold.
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
}
