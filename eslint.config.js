const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const UI_DIRECTORIES = ['assets', 'constants', 'context', 'hooks', 'utils'];

/** For each product directory, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['components', 'store', 'domain', 'services', ...UI_DIRECTORIES],
  components: ['store', 'domain', 'services', ...UI_DIRECTORIES],
  hooks: ['store', 'domain', 'services', ...UI_DIRECTORIES],
  context: ['services'],
  utils: ['store', 'domain', 'services'],
  constants: ['domain'],
  store: ['domain', 'services'],
  services: ['domain', 'modules'],
  domain: [],
  modules: [],
};
const PRODUCT_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);
const DEVELOPMENT_DIRECTORIES = ['dev', 'tests', 'e2e', 'benchmarks'];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: directory,
    from: [...PRODUCT_DIRECTORIES, ...DEVELOPMENT_DIRECTORIES].filter(
      (source) => source !== directory && !allowedDirectories.includes(source),
    ),
  })),
  { target: 'index.ts', from: DEVELOPMENT_DIRECTORIES },
  {
    target: PRODUCT_DIRECTORIES.filter((directory) => directory !== 'services'),
    from: 'services/ios',
    message: 'Only index.ts imports the real adapters; use the Services interfaces.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.build', 'ios', 'coverage', 'playwright-report']),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**', 'e2e/**', 'benchmarks/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', ...PRODUCT_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`)],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'fetch'],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Platform', 'Alert'] },
        { name: 'date-fns', message: 'Import by subpath; the root adds every function.' },
        { name: '@expo/vector-icons', message: 'Import by subpath; the root adds every font.' },
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\./|date-fns/|unicode-segmenter/|yup$)',
              message: 'domain/ imports no React, Redux or native code.',
            },
          ],
        },
      ],
    },
  },
]);
