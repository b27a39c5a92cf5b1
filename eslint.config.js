const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A directory may import from its own layer and the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['store', 'services'],
  ['utils'],
  ['recommender'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(['server/', 'dist*/', '.expo/', 'playwright-report/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['recommender/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@*'] }] },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['*.config.js', '{benchmarks,e2e,scripts,tests}/**'],
    languageOptions: { globals: globals.node },
  },
]);
