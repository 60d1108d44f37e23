const fs = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

const listDirectories = (parent) => fs.readdirSync(`${__dirname}/${parent}`);
const featureNames = listDirectories('src/features');
const sharedDirectories = listDirectories('src')
  .filter((name) => name !== 'features')
  .map((name) => `src/${name}`);

const importZones = [
  { target: ['app', 'src', 'index.ts', 'registerApp.tsx'], from: ['dev', 'test', 'e2e'] },
  { target: 'src', from: 'app' },
  { target: sharedDirectories, from: 'src/features' },
  ...featureNames.map((name) => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [name, ...featureNames.map((otherName) => `${otherName}/index.ts`)],
    message: 'Import another feature through its index.ts.',
  })),
];

const hermesMessage = 'Hermes does not implement this.';

module.exports = defineConfig([
  {
    ignores: [
      '.cache',
      '**/.expo',
      '**/dist',
      'server',
      'test-results',
      'src/services/api/schema.ts',
    ],
  },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    // The compiler already checks imported names.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['dev/index.tsx', 'test/setup.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright's fixture callback `use` is not the React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  {
    files: ['app/**', 'src/**', 'index.ts', 'registerApp.tsx'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'crypto'],
      'no-restricted-properties': [
        'error',
        { property: 'formatToParts', message: hermesMessage },
        { property: 'toSorted', message: hermesMessage },
        ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: hermesMessage,
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>.',
            },
            { name: '@expo-google-fonts/inter', message: 'Import one weight.' },
            { name: 'date-fns', message: 'Import date-fns/<function>.' },
          ],
        },
      ],
    },
  },
]);
