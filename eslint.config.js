const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

module.exports = defineConfig([
  {
    ignores: [
      'server/',
      '**/dist/',
      '**/.expo/',
      'android/',
      'ios/',
      'test-results/',
      'services/api.d.ts',
    ],
  },
  expoConfig,
  {
    languageOptions: { ecmaVersion: 2025 },
    settings: {
      'import/resolver': { typescript: { project: 'jsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: [
      'index.js',
      '{adapters,app,components,constants,contexts,domain,hooks,locales,services,stores}/**',
    ],
    ignores: ['domain/test/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**'] }] },
  },
  {
    files: ['*.config.js', 'plugins/**', 'dev/**', 'e2e/**', 'domain/test/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
