const { dirname, join } = require('node:path')

// These packages ship syntax that Jest cannot run as it is.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
]

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.tsx'],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')}))`],
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': join(
        dirname(require.resolve('@gorhom/bottom-sheet/package.json')),
        'src/index.ts',
      ),
    },
  }
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000 }
