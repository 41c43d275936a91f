const js = require('@eslint/js');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', 'mobile/test/**'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];
const DEPLOYABLES = ['mobile', 'backend', 'web'];
const PLATFORM_IMPORTS = {
  regex: '^(node:|react|expo|pg$|express$)',
  message: 'Shared packages run on Hermes and on Node, so they use no platform API.',
};

/** Forbids production code under `directory` to import from `forbiddenNames`, by path or by package name. */
function restrictImports(directory, forbiddenNames, extraPatterns = []) {
  const names = [...TOOLING_DIRECTORIES, ...forbiddenNames].join('|');
  const directionPattern = {
    regex: `^((\\.\\./)+(${names}|packages)/|@roadlark/(${names})(/|$))`,
    message: 'Imports run one way: dev, test, bench → mobile, backend, web → assistant → protocol.',
  };
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [directionPattern, ...extraPatterns] }] },
  };
}

const MISSING_ON_HERMES = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['timeout', 'any'].map((property) => ({ object: 'AbortSignal', property })),
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not provide it.' }));

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'test-results/', 'playwright-report/', 'mobile/{android,ios}/'] },
  js.configs.recommended,
  ...expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/named': 'error',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // The resolver does not read `exports` maps; Node and the bundlers report a missing package.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: ['mobile/**/*.test.jsx', 'mobile/test/**'], languageOptions: { globals: globals.jest } },
  // Playwright fixtures call a parameter named `use` and must destructure their first argument.
  { files: ['test/e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  restrictImports(
    'mobile',
    ['backend', 'web'],
    [{ regex: '^(date-fns|lucide-react-native)$', message: 'Metro does not tree-shake; import the subpath.' }],
  ),
  restrictImports('backend', ['mobile', 'web']),
  restrictImports('web', ['mobile', 'backend']),
  restrictImports('packages/assistant', DEPLOYABLES, [
    PLATFORM_IMPORTS,
    { regex: '^date-fns$', message: 'Metro does not tree-shake; import the subpath.' },
  ]),
  restrictImports('packages/protocol', [...DEPLOYABLES, 'assistant'], [PLATFORM_IMPORTS]),
  {
    files: ['mobile/src/**', 'packages/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'document', 'window', 'event', 'crypto', 'Buffer', 'process', '__DEV__'],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
    },
  },
];
