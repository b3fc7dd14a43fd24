// A phone's time zone must never move a date. This one is UTC+14 today, and was behind UTC until 1995.
process.env.TZ = 'Pacific/Kiritimati'

const UNCOMPILED = ['react-native', '@react-native', 'expo', '@expo', '@react-navigation', 'standard-navigation', '@gorhom', 'supercluster', 'kdbush', 'make-plural', 'robust-predicates']

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/nativeModules.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, '/@react-native/babel-preset/', '/plugin/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    // The same library as CommonJS, which the modern build does not come in.
    '^libphonenumber-js/mobile/es6$': 'libphonenumber-js/mobile',
    // Jest has no XMLHttpRequest, so requests go through Node's own HTTP.
    '^axios$': require.resolve('axios'),
  },
})

module.exports = { projects: [projectFor('ios'), projectFor('android')], testTimeout: 120_000, maxWorkers: 2 }
