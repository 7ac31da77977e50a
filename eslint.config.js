import expo from 'eslint-config-expo/flat.js';
import js from '@eslint/js';
import globals from 'globals';

/** The app's layers, top first. Each may import only from those below it. */
const LAYERS = [['navigation'], ['screens'], ['components'], ['hooks', 'context'], ['store']];
const LEAVES = ['constants', 'utils', 'locales'];

const forbid = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});
const folders = (names) => names.map((name) => `../**/${name}/**`);
const inside = (names) => names.map((name) => `mobile/${name}/**/*.js`);

export default [
  { ignores: ['web/', '.cache/', 'mobile/.expo/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  ...expo.map((config) => ({ ...config, files: ['mobile/**/*.js'] })),
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/app/**', 'scripts/**'], languageOptions: { globals: globals.browser } },
  { files: ['mobile/test/native/**'], languageOptions: { globals: globals.jest } },
  { files: ['mobile/app.config.js'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  { rules: { eqeqeq: ['error', 'smart'], 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },

  ...LAYERS.slice(0, -1).map((layer, depth) =>
    forbid(inside(layer), folders([...LAYERS.slice(0, depth).flat(), 'services']), 'Imports run downwards.'),
  ),
  forbid(
    inside(['store']),
    [
      ...folders([...LAYERS.slice(0, -1).flat(), 'services']),
      'react',
      'react-native*',
      '@react-native*',
      'expo*',
    ],
    'The store runs in plain Node, on the services that it is given.',
  ),
  forbid(inside(['services']), folders(LAYERS.flat()), 'Services take callbacks.'),
  forbid(inside(LEAVES), folders([...LAYERS.flat(), 'services']), 'This folder is a leaf.'),
  forbid(['rules/**/*.js'], folders(['mobile', 'server']), 'The rules import neither side.'),
  forbid(
    ['server/**/*.js'],
    [...folders(['mobile']), '@courier-delivery/*'],
    'Import rules/ by relative path.',
  ),
];
