import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** What each layer may import, and what to do instead of reaching further. */
const layers = {
  'src/navigation': {
    may: ['src/screens', 'src/components', 'src/data', 'src/device', 'src/i18n', 'domain'],
    instead: 'Call the server through src/data.',
  },
  'src/screens': {
    may: ['src/components', 'src/data', 'src/device', 'src/i18n', 'domain'],
    instead: 'Move between screens with useNavigation(), and call the server through src/data.',
  },
  'src/components': {
    may: ['src/i18n', 'domain'],
    instead: 'Components fetch nothing: let the screen pass data and callbacks as props.',
  },
  'src/data': {
    may: ['src/device', 'domain'],
    instead: 'Return data or a refusal code, and let the screen word and show it.',
  },
  'src/device': { may: [], instead: 'Take what the device call needs as an argument.' },
  'src/i18n': { may: ['domain'], instead: 'Take the value as an argument.' },
  domain: { may: [], instead: 'Rules are pure: take the value as an argument.' },
  server: { may: ['domain'], instead: 'Move what the app and the server share into domain.' },
};

const zones = Object.entries(layers).map(([target, { may, instead }]) => ({
  target,
  from: Object.keys(layers).filter((layer) => layer !== target && !may.includes(layer)),
  except: ['./report-error.js'],
  message: instead,
}));

const nodeOnly = 'Phones have no Node.js. Use a library that runs on Hermes, or do it in server.';
const phoneImports = {
  paths: [
    ...builtinModules.map((name) => ({ name, message: nodeOnly })),
    { name: 'lodash', message: "Import one function, such as 'lodash/debounce.js'." },
    {
      name: 'react-native',
      importNames: ['Alert'],
      message: 'Alert does nothing on the web. Use ConfirmDialog or showMessage.',
    },
    ...['react-native', 'react-native-paper'].map((name) => ({
      name,
      importNames: ['Modal', 'Dialog'],
      message: 'Two modals at once freeze an iPhone. Use AppDialog or Overlay.',
    })),
  ],
  patterns: [
    { group: ['node:*'], message: nodeOnly },
    { group: ['@expo/vector-icons'], message: "Import an icon's path from '@mdi/js'." },
  ],
};

const nodeGlobals = ['Buffer', '__dirname', '__filename'].map((name) => ({
  name,
  message: nodeOnly,
}));
const domGlobals = [
  'window',
  'document',
  'navigator',
  'location',
  'history',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'crypto',
].map((name) => ({ name, message: 'Phones have no DOM. Put this in a .web.js twin.' }));

const missingOnHermes = Object.entries({
  PluralRules: 'Give the text `one` and `other` forms, and pass `count` to t().',
  RelativeTimeFormat: 'Use useFormat().ago.',
  ListFormat: 'Join the items.',
  Segmenter: 'Use Array.from(text).',
  DisplayNames: 'Put the names in src/i18n/text.',
}).map(([property, instead]) => ({
  object: 'Intl',
  property,
  message: `Hermes lacks it. ${instead}`,
}));

const untypedCast = {
  selector: 'CallExpression[callee.name="Object"]',
  message: 'Object(x) turns type checking off. Give the value a JSDoc type, or narrow it.',
};

const swallowedFailures = [
  ...[
    'CatchClause[param=null]',
    'CallExpression[callee.property.name="catch"] > :function[params.length=0]',
    'CallExpression[callee.property.name="then"] > :function:nth-child(2)[params.length=0]',
  ].map((selector) => ({
    selector,
    message: 'This hides a failure. Look at the error, or use reportError or reportAs.',
  })),
  {
    selector: 'CallExpression[callee.name=/^report(Error|As)$/][arguments.0.type!="Literal"]',
    message: 'The log must hold no names: give the place as fixed text.',
  },
];

const frozen = 'A released migration must always make the same thing: copy what it needs into it.';

export default defineConfig([
  globalIgnores(['dist', 'data', '.demo', '.expo', 'android', 'ios', 'screenshots']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // The resolver does not read packages' `exports`; tsc checks those imports.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-restricted-syntax': ['error', untypedCast],
    },
  },
  {
    ignores: ['src/**', 'domain/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['domain/**', 'server/**', 'src/**'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  { files: ['tests/screens/**', 'tests/support/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['src/**', 'domain/**'],
    rules: {
      'no-restricted-imports': ['error', phoneImports],
      'no-restricted-globals': ['error', ...nodeGlobals, ...domGlobals],
      'no-restricted-properties': ['error', ...missingOnHermes],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/report-error.js'],
    rules: { 'no-restricted-syntax': ['error', untypedCast, ...swallowedFailures] },
  },
  {
    files: ['server/db/migrations/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ group: ['../*'], message: frozen }] }],
    },
  },
  { files: ['src/**/*.web.js'], rules: { 'no-restricted-globals': ['error', ...nodeGlobals] } },
]);
