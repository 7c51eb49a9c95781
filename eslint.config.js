const {defineConfig} = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const layerImports = {
  domain: ['platform', 'services', 'context', 'components', 'screens'],
  platform: ['services', 'context', 'components', 'screens'],
  services: ['context', 'components', 'screens', 'navigation'],
  context: ['components', 'screens'],
  components: ['screens'],
};

const restrictedZones = [
  ...Object.entries(layerImports).map(([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map(name => `./src/${name}`),
    message: 'Imports run screens → context → services → domain and platform.',
  })),
  {
    target: ['./src', './App.tsx', './index.js'],
    from: './dev',
    message: 'Only dev/, the tests and the tools may import dev/.',
  },
];

module.exports = defineConfig([
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'build/',
      '**/.expo/',
      'src/assets/generated/',
      'src/types/api.ts',
    ],
  },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', {zones: restrictedZones}],
      // These parse every imported package; tsc reports the same errors faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', 'lodash-es'].map(name => ({
            name,
            message: 'Import by function path: Metro does not tree-shake.',
            allowTypeImports: true,
          })),
          patterns: [
            {
              group: ['**/platform/**/native*'],
              message: 'Only App.tsx imports native adapters.',
            },
          ],
        },
      ],
    },
  },
  {files: ['src/**/*.tsx'], ...i18next.configs['flat/recommended']},
  {
    // Playwright requires a destructuring pattern, also for a fixture without dependencies.
    files: ['e2e/**'],
    rules: {
      'no-empty-pattern': ['error', {allowObjectPatternsAsParameters: true}],
    },
  },
  {
    files: ['__tests__/**/*.js'],
    languageOptions: {globals: {jest: 'readonly'}},
  },
  {
    files: ['**/*.config.js'],
    languageOptions: {globals: {__dirname: 'readonly'}},
  },
]);
