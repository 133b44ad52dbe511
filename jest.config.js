// Keeps Node's fetch in screen tests. It must be set before the Expo preset loads.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// A setup file would reach only the sandbox's copy of `process.env`, and google-gax loads outside it.
process.env.METADATA_SERVER_DETECTION = 'none';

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

/** Jest runs CommonJS, and the functions load some libraries with `import()`. */
const BABEL_PLUGINS = ['@babel/plugin-transform-dynamic-import'];
const BACKEND_SETUP_FILES = [
  '<rootDir>/tests/support/worker-backend.ts',
  '<rootDir>/tests/support/stack-trace-limit.js',
  '<rootDir>/tests/support/unsandboxed-packages.ts',
];

/** Reading a global through Jest's sandbox is slow, and React and the Firebase SDKs read these constantly. */
const INJECTED_GLOBALS = [
  'Array',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'Set',
  'String',
  'Symbol',
  'WeakMap',
];

const nodeProject = {
  testEnvironment: 'node',
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  transform: {
    '\\.ts$': [
      'babel-jest',
      { configFile: false, presets: ['babel-preset-expo'], plugins: BABEL_PLUGINS, caller: SERVER_CALLER },
    ],
  },
};

/** Renders the app with a phone's Jest preset, against the emulators. */
function createScreensProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = transform['\\.[jt]sx?$'];
  // As in the phone's bundles. Without it, Babel compiles to ES5.
  const caller = { ...babelOptions.caller, engine: 'hermes' };
  const babelTransform = [transformer, { ...babelOptions, caller, plugins: BABEL_PLUGINS }];
  return {
    preset: `jest-expo/${platform}`,
    testEnvironment: 'node',
    testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
    resolver: '<rootDir>/tests/support/screen-resolver.js',
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: [
      ...BACKEND_SETUP_FILES,
      '<rootDir>/tests/support/screen-setup.js',
      '<rootDir>/tests/support/react-stack-frames.js',
      '<rootDir>/tests/support/single-use-connections.js',
    ],
  };
}

module.exports = {
  testTimeout: 90_000,
  testSequencer: '<rootDir>/tests/support/test-sequencer.js',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,lib,stores,functions/src,scripts,dev}/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'rules',
      setupFiles: BACKEND_SETUP_FILES,
      testMatch: ['<rootDir>/tests/rules/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'functions',
      setupFiles: BACKEND_SETUP_FILES,
      testMatch: [
        '<rootDir>/tests/{functions,queries}/**/*.test.ts',
        '<rootDir>/.emulators/*/test-server-*.group.js',
      ],
    },
    {
      ...createScreensProject('ios'),
      displayName: 'screens',
      testMatch: [
        '<rootDir>/tests/{screens,acceptance}/**/*.test.tsx',
        '<rootDir>/.emulators/*/test-app-*.group.js',
      ],
    },
    {
      ...createScreensProject('android'),
      displayName: 'android',
      testMatch: ['<rootDir>/tests/screens/navigation/routes.test.tsx'],
    },
  ],
};
