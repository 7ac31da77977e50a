import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importRules from 'eslint-plugin-import';
import globals from 'globals';

/** Each tree's folders, top first. A folder imports only from the rows below its own. */
export const LAYERS = {
  server: [
    ['demo'],
    ['assembly'],
    ['dispatch', 'live'],
    ['accounts', 'tracking'],
    ['presence', 'reports', 'earnings', 'shifts', 'learning'],
    ['orders'],
    ['couriers', 'routing'],
    ['http'],
    ['db'],
    ['common'],
  ],
  mobile: [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['context'],
    ['store', 'services'],
    ['locales'],
    ['utils'],
    ['constants', 'assets'],
  ],
  'mobile/store': [
    ['live'],
    ['session'],
    ['orders', 'outbox'],
    ['sync'],
    ['device'],
    ['disk'],
    ['runtime'],
    ['state', 'storage'],
  ],
};

const forbid = (target, from, message, except) => ({ target, from, message, except });

const zones = [
  ...Object.entries(LAYERS).flatMap(([tree, rows]) =>
    rows.flatMap((row, depth) =>
      row.map((folder) =>
        forbid(`${tree}/${folder}`, tree, 'Imports run downwards.', [
          folder,
          ...rows.slice(depth + 1).flat(),
        ]),
      ),
    ),
  ),
  forbid(
    ['navigation', 'screens', 'components', 'hooks', 'context'].map((folder) => `mobile/${folder}`),
    'mobile/services',
    'Only the store is given the services.',
  ),
  forbid('rules', ['mobile', 'server'], 'The rules import neither side.'),
  forbid('server', 'mobile', 'The server is installed without the app.'),
];

const forbidPackages = (files, group, message) => ({
  files: [files],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default [
  { ignores: ['web/', '.cache/', 'mobile/.expo/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  ...expo.map((config) => ({ ...config, files: ['mobile/**/*.js'] })),
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['e2e/**', 'bench/app/**', 'scripts/**', 'server/demo/page/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['mobile/test/native/**'], languageOptions: { globals: globals.jest } },
  // The compiler silently skips what it can't read, and that then redraws in full every time.
  {
    files: ['mobile/{components,hooks,screens}/**'],
    rules: { 'react-hooks/todo': 'error', 'react-hooks/invariant': 'error' },
  },
  { files: ['mobile/app.config.js'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  { rules: { eqeqeq: ['error', 'smart'], 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },

  {
    files: ['{mobile,server,rules}/**/*.js'],
    plugins: { layers: importRules },
    rules: { 'layers/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] },
  },
  forbidPackages(
    'mobile/store/**/*.js',
    ['react', 'react-native*', '@react-native*', 'expo*', '!@reduxjs/**'],
    'The store runs in plain Node, on the services that it is given.',
  ),
  forbidPackages('server/**/*.js', ['@courier-delivery/*'], 'Import rules/ by relative path.'),
];
