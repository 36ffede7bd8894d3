import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

// A server folder imports only the rows below its own.
const serverRows = [
  ['orders', 'chat', 'tooling', 'favourites', 'office-catalog'],
  ['plates', 'cart'],
  ['fitment'],
  ['catalog', 'accounts', 'companies', 'delivery', 'documents', 'points', 'notifications'],
  ['platform'],
];

const serverZones = serverRows.flatMap((row, index) =>
  row.map((folder) => ({
    target: `api/server/${folder}`,
    from: 'api/server',
    except: [folder, ...serverRows.slice(index + 1).flat()],
    message: 'A server folder imports only the rows below its own: see docs/architecture.md.',
  })),
);

const layerZones = [
  { target: 'utils', from: ['app', 'components', 'api'] },
  { target: 'api/contract', from: ['app', 'components', 'api/client', 'api/server'] },
  { target: 'api/client', from: ['app', 'components', 'api/server'] },
  { target: 'components', from: ['app', 'api/server'] },
  { target: 'app', from: ['api/server'] },
  { target: 'api/server', from: ['app', 'components', 'api/client'] },
  { target: ['app', 'components', 'api', 'utils'], from: ['tests', 'scripts'] },
];

const tests = ['**/*.test.{ts,tsx}', 'tests/**'];

export default defineConfig([
  globalIgnores(['dist', '.data', '.expo', '.cache', 'android', 'ios', 'public/vendor', 'test-results']),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'], 'import/internal-regex': '^@/' },
    rules: {
      'no-restricted-imports': ['error', { patterns: ['lodash', 'lodash/*', 'lodash-es'] }],
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,components,api,utils,scripts}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...serverZones] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    // Playwright's fixtures call a function named `use`, which is no React hook, and demand `{}` as an argument.
    files: ['tests/**', 'api/server/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      '@typescript-eslint/no-unused-vars': ['warn', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-empty-pattern': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
]);
