// Keeps Node's fetch in screen tests. It must be set before the Expo preset loads.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const SERVER_CALLER = { name: 'metro', platform: 'web', isServer: true };
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@shopify/flash-list',
];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'], caller: SERVER_CALLER }],
  },
};

/** Renders the app with a phone's Jest preset, against the emulators. */
function createScreensProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    testEnvironment: 'node',
    testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
    resolver: '<rootDir>/tests/support/screen-resolver.js',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['<rootDir>/tests/support/screen-setup.js'],
  };
}

module.exports = {
  testTimeout: 90_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,lib,stores,functions/src,scripts,dev}/**/*.test.ts'],
    },
    { ...nodeProject, displayName: 'rules', testMatch: ['<rootDir>/tests/rules/**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'functions',
      testMatch: ['<rootDir>/tests/{functions,queries}/**/*.test.ts'],
    },
    {
      ...createScreensProject('ios'),
      displayName: 'screens',
      testMatch: ['<rootDir>/tests/{screens,acceptance}/**/*.test.tsx'],
    },
    {
      ...createScreensProject('android'),
      displayName: 'android',
      testMatch: ['<rootDir>/tests/screens/navigation/routes.test.tsx'],
    },
  ],
};
