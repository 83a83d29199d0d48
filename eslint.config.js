const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TESTS = [
  '**/__tests__/**',
  '**/__mocks__/**',
  '__integration__/**',
  'e2e/**',
  'jest.setup.js',
];
const SOURCE = ['index.ts', '{src,tools,plugins}/**/*.{ts,tsx}'];

/** Each layer of src/, and the other layers that it may import. */
const LAYERS = {
  engine: [],
  simulator: ['engine'],
  theme: [],
  helpers: ['engine', 'lib'],
  lib: ['engine', 'helpers'],
  services: ['engine', 'simulator', 'lib', 'helpers', 'theme'],
  state: ['engine', 'lib'],
  hooks: ['engine', 'lib', 'helpers', 'theme', 'services', 'state'],
  components: ['lib', 'theme'],
  features: ['engine', 'lib', 'helpers', 'theme', 'components', 'hooks'],
  screens: ['engine', 'lib', 'helpers', 'theme', 'components', 'hooks', 'features'],
  navigation: ['lib', 'theme', 'components', 'hooks', 'features', 'screens'],
};
const PURE_LAYERS = ['engine', 'simulator'];
const PURE_PACKAGES = ['@exodus/bytes/.*', 'papaparse', 'zod'];

const layerRules = Object.entries(LAYERS).map(([layer, allowed]) => {
  const patterns = [
    {
      regex: `^@/(?!(${[layer, ...allowed].join('|')})(/|$))`,
      // A type costs nothing at run time, but the engine must also compile alone.
      allowTypeImports: !PURE_LAYERS.includes(layer),
      message: `${layer}/ may import only: ${allowed.join(', ') || 'itself'}.`,
    },
    {
      regex: `^(\\.\\./)+(${[...Object.keys(LAYERS), 'app'].join('|')})(/|$)`,
      message: 'Import another layer as @/….',
    },
  ];
  if (PURE_LAYERS.includes(layer)) {
    patterns.push({
      regex: `^(?!\\.|@/|(${PURE_PACKAGES.join('|')})$)`,
      message: `${layer}/ is pure: no React, device or storage code.`,
    });
  }
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
});

const NO_CLOCK = 'Time comes in with the readings, so that a replay gives the same result.';
const CLOCK_AND_DEVICE_GLOBALS = [
  ...['Date', 'performance', 'setTimeout', 'setInterval', 'requestAnimationFrame'],
  ...['fetch', 'process', 'navigator', 'window', 'localStorage'],
];
const COLOUR = String.raw`/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\(|(white|black)$)/i`;

module.exports = defineConfig([
  globalIgnores(['dist', 'coverage', 'ios', 'android', '.expo', 'test-results']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // These parse every imported package to repeat what the type check already says.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js'], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    // Jest's mock factories can't use imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  ...layerRules,
  {
    files: PURE_LAYERS.map((layer) => `src/${layer}/**/*.ts`),
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...CLOCK_AND_DEVICE_GLOBALS.map((name) => ({ name, message: NO_CLOCK })),
      ],
      'no-restricted-properties': ['error', { object: 'Math', property: 'random' }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOUR}]`, message: 'Colours belong in theme/.' },
        {
          selector: 'CallExpression[callee.property.name=/^(toSorted|groupBy|fromAsync)$/]',
          message: 'Hermes lacks this, so it would pass every test and crash on a phone.',
        },
      ],
    },
  },
]);
