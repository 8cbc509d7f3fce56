const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const NATIVE_MODULES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-fs',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-share',
];
const TESTS = ['**/*.test.js', '**/testing/**'];

const forbidImports = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

module.exports = [
  { ignores: ['dist', 'build', 'data', 'coverage', 'android', 'ios'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: [
      '*.js',
      '*.mjs',
      '{server,bin,demo,scripts,faults,e2e,bench}/**/*.{js,cjs}',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    // These drive a page, so some of their callbacks run inside it.
    files: ['{scripts,e2e,bench,web}/**/*.js', '**/*.web.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['App.js', 'index.js', '{app,services,web}/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        cancelAnimationFrame: 'readonly',
        process: 'readonly',
        requestAnimationFrame: 'readonly',
        require: 'readonly',
      },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-console': 'error',
    },
  },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['app/**'],
    ignores: TESTS,
    rules: {
      ...forbidImports(
        'Screens reach the server and the device through services/.',
        '**/server/**',
        ...NATIVE_MODULES,
      ),
      'no-restricted-globals': ['error', 'fetch'],
    },
  },
  {
    files: ['services/**'],
    ignores: TESTS,
    rules: forbidImports(
      'Services import only domain/.',
      '**/app/**',
      '**/server/**',
    ),
  },
  {
    files: ['server/**'],
    rules: forbidImports(
      'The server imports only domain/.',
      '**/app/**',
      '**/services/**',
    ),
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      ...forbidImports(
        'Rules do no I/O and stand alone.',
        '**/app/**',
        '**/services/**',
        '**/server/**',
        'node:*',
        'react',
        'react-native',
      ),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], CallExpression[callee.object.name="Date"][callee.property.name="now"], CallExpression[callee.name="moment"][arguments.length=0]',
          message: 'Rules read no clock: take the time as an argument.',
        },
      ],
    },
  },
];
