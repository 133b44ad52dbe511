const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];
/** Each layer imports only the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'stores', 'lib', 'domain'];
const NON_PRODUCT_DIRECTORIES = ['dev', 'tests', 'benchmarks'];

/** Each directory of components imports only the directories after it, so that there is no cycle. */
const COMPONENT_DIRECTORIES = [
  'navigation',
  'chefs',
  'matching',
  'bookings',
  'accounts',
  'shifts',
  'hiring',
  'pay',
  'messages',
  'moderation',
  'learning',
  'notifications',
  'auth',
  'shared',
].map((name) => `./components/${name}`);

const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const importZones = [
  ...APP_LAYERS.map((layer, index) => ({
    target: `./${layer}`,
    from: toPaths([...APP_LAYERS.slice(0, index), 'functions', 'scripts', ...NON_PRODUCT_DIRECTORIES]),
  })),
  ...COMPONENT_DIRECTORIES.slice(1).map((target, index) => ({
    target,
    from: COMPONENT_DIRECTORIES.slice(0, index + 1),
  })),
  {
    target: toPaths(['functions', 'scripts']),
    from: toPaths([...APP_LAYERS.slice(0, -1), ...NON_PRODUCT_DIRECTORIES]),
  },
  { target: ['./index.ts', './App.tsx', './register-app.tsx'], from: toPaths(NON_PRODUCT_DIRECTORIES) },
];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', '@expo-google-fonts/plus-jakarta-sans'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the single icon, function or weight: the package index adds all of them to the bundle.',
  }),
);

const QUEUED_WRITE_IMPORTS = {
  name: 'firebase/firestore',
  importNames: ['setDoc', 'updateDoc', 'deleteDoc', 'writeBatch'],
  message: 'Listeners show such a write before the server has it: use writeToServer.',
};

const restrictImports = (packages, message) => ({
  'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [{ group: packages, message }] }],
});

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.emulators',
    'functions/lib',
    'dev/functions/lib',
    '**/expo-env.d.ts',
    '**/nativewind-env.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      // TypeScript resolves imports; these rules repeat that work by parsing every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['hooks/**', 'stores/**', 'lib/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [...BARREL_IMPORTS, QUEUED_WRITE_IMPORTS] }] },
  },
  {
    files: ['domain/**'],
    rules: restrictImports(
      ['react', 'react-native*', 'expo*', 'firebase*'],
      'domain has no platform dependencies.',
    ),
  },
  {
    files: ['app/**', 'components/**'],
    rules: restrictImports(['firebase', 'firebase/*'], 'Components reach Firebase through hooks.'),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
]);
