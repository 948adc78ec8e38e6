const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The app's layers, highest first. A layer imports only from the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['composition'],
  ['stores', 'services'],
  ['lib', 'constants'],
];

const toPaths = (directories) => directories.map((directory) => `./frontend/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'backend', 'dev/.data', '**/*.generated.ts']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'dev/tsconfig.json' } },
    },
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'always' }],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: "Import 'date-fns/<function>': Metro bundles whole modules." },
        { name: '@expo/vector-icons', message: "Use '@/components/ui/Icon'." },
        {
          name: 'zod',
          message: "Import 'zod/v3': version 4 adds 0.5 MB of locales to the bundle.",
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{frontend,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './frontend/services', from: './frontend/stores' },
            { target: './frontend', from: './dev' },
          ],
        },
      ],
    },
  },
]);
