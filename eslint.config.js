const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const LAYERS = ['app', 'components', 'stores', 'platform', 'lib', 'types'];
const FOLDERS = [...LAYERS, 'collector', 'viewer', 'desktop', 'server', 'bench', '__tests__'];

/** What each folder may import from the others. In the app, imports only run down the list of layers. */
const ALLOWED = {
  ...Object.fromEntries(LAYERS.map((layer, index) => [layer, LAYERS.slice(index + 1)])),
  components: ['stores', 'platform', 'lib', 'types', 'viewer/dist'],
  lib: ['types', 'viewer/dist'],
  viewer: ['lib', 'types'],
  platform: ['lib', 'types', 'collector/dist', 'viewer/dist'],
  collector: ['types', 'lib/text'],
  server: ['types', 'lib/text', 'lib/storage/migrations/007/released-item.ts'],
  desktop: ['lib', 'types', 'collector/dist'],
};

const zones = Object.entries(ALLOWED).flatMap(([target, allowed]) =>
  FOLDERS.filter((from) => from !== target && !allowed.includes(from)).map((from) => ({
    target,
    from,
    except: allowed.filter((path) => path.startsWith(`${from}/`)).map((path) => path.slice(from.length + 1)),
  })),
);

const restrict = (files, ...patterns) => ({ files, rules: { 'no-restricted-imports': ['error', { patterns }] } });
const NO_NODE = { group: ['node:*'], message: 'This code runs on phones.' };
const NO_REACT = { regex: '^(react|expo|@expo)', message: 'This code also runs without React and Expo.' };
const NO_ROOTS = {
  regex: '^(lucide-react-native|date-fns|css-tree)$',
  allowTypeImports: true,
  message: 'Import the one file: the root adds megabytes to the bundle.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '.expo/', 'ios/', 'android/', '.data/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The type check covers these, and they parse every library again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrict(['{app,components,stores,platform}/**'], NO_NODE, NO_ROOTS),
  restrict(['{lib,types,collector,viewer}/**'], NO_NODE, NO_ROOTS, NO_REACT),
]);
