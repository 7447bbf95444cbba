const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['test/**', '**/*.test.{ts,tsx}', '**/testing/**'];

/** Each shipped folder, and the folders that it may import. */
const LAYERS = {
  app: ['components', 'store', 'services', 'core', 'theme', 'config'],
  components: ['core', 'theme'],
  store: ['services', 'core', 'config'],
  services: ['core', 'config', 'modules'],
  modules: ['core'],
  functions: ['core'],
  theme: [],
  config: [],
  core: [],
};

const zones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `./${layer}`,
  from: [...Object.keys(LAYERS), 'dev', 'test']
    .filter((other) => other !== layer && !allowed.includes(other))
    .map((other) => `./${other}`),
  message: `${layer}/ may import only: ${allowed.join(', ') || 'itself'}.`,
}));

module.exports = defineConfig([
  { ignores: ['.build', '.expo', 'dist', 'functions/lib', 'ios', 'android'] },
  expo,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': {
        typescript: { extensions: ['.ts', '.tsx', '.native.ts', '.native.tsx', '.d.ts', '.js'] },
      },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every dependency to repeat what the type checker finds.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': ['error', { patterns: ['**/testing/*'] }],
    },
  },
  {
    files: ['core/**/*.ts'],
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', 'process', 'Buffer', 'window', 'document'],
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', '@react*', 'expo*', '@expo/*', 'firebase*', '**/testing/*'] },
      ],
    },
  },
]);
