const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');

const TRANSLATIONS = 'lib/i18n';

/** What each shipped folder may import, besides itself. */
const MAY_IMPORT = {
  app: ['components', 'store', 'lib', 'core', 'constants'],
  components: ['store', 'lib', 'core', 'constants'],
  store: ['lib', 'core', 'constants'],
  lib: ['core', 'constants'],
  core: [],
  constants: [],
  server: ['web', 'core', 'constants', TRANSLATIONS],
  web: ['core', 'constants', TRANSLATIONS],
};

const zones = Object.entries(MAY_IMPORT).flatMap(([folder, allowed]) =>
  [...Object.keys(MAY_IMPORT), 'dev', 'test', 'scripts']
    .filter((other) => other !== folder && !allowed.includes(other))
    .map((other) => ({
      target: `./${folder}`,
      from: `./${other}`,
      except: other === 'lib' && allowed.includes(TRANSLATIONS) ? ['./i18n'] : [],
      message: 'Imports run one way: see docs/architecture.md.',
    })),
);

const TEXT_PROPS = ['title', 'subtitle', 'label', 'placeholder', 'message', 'hint', 'alt'];
const SPOKEN_PROPS = ['aria-label', 'accessibilityLabel', 'accessibilityHint'];

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'test-results/', 'playwright-report/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // tsc checks these, and they parse every dependency to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['core/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@react-native*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Callers pass the time in.' },
        { object: 'Math', property: 'random', message: 'Callers pass chance in.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Callers pass the time in.',
        },
      ],
    },
  },
  {
    files: ['{app,components,web}/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: [...TEXT_PROPS, ...SPOKEN_PROPS] },
          callees: { exclude: ['.*'] },
          words: { exclude: [/^\P{L}*$/u] },
          'should-validate-template': true,
        },
      ],
    },
  },
]);
