const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');

// Each layer may import only from the layers after it.
const APP_LAYERS = [['app'], ['components'], ['hooks', 'contexts'], ['src'], ['constants'], ['rules']];
const TOOLING = ['e2e', 'bench', 'scripts', '__tests__'];

const zones = [
  ...APP_LAYERS.map((target, depth) => ({
    target,
    from: [...APP_LAYERS.slice(0, depth).flat(), 'server', ...TOOLING],
  })),
  { target: 'server', from: [...APP_LAYERS.slice(0, -1).flat(), ...TOOLING] },
];

module.exports = defineConfig([
  globalIgnores(['dist', 'data', 'data-demo', '.cache', '.expo', 'android', 'ios', 'test-results']),
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
          groups: [['builtin'], ['external'], ['internal', 'parent', 'sibling', 'index']],
        },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // A component's StyleSheet stands at the foot of its file.
      'no-use-before-define': ['error', { variables: false }],
    },
  },
  {
    files: ['server/**', 'rules/test/**', '*.js', ...TOOLING.map((folder) => `${folder}/**`)],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['server/**', 'rules/**', 'e2e/**', 'bench/**', 'scripts/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
]);
