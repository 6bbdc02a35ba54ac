const path = require('node:path');

const onlyOnNode = 'Hermes, the phone’s JavaScript engine, lacks this.';

const missingGlobals = [
  'Buffer',
  'Iterator',
  'ReadableStream',
  'TextDecoder',
  'crypto',
  'structuredClone',
];
const browserGlobals = ['document', 'localStorage', 'window'];

const missingProperties = [
  {property: 'toSorted'},
  {property: 'throwIfAborted'},
  {object: 'AbortSignal', property: 'any'},
  {object: 'AbortSignal', property: 'timeout'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'Locale'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
];

/** Bans importing the named workspaces, by package name or relative path. */
const mayNotImport = (workspaces, ...otherPatterns) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          group: workspaces.flatMap(name => [
            `@equestrian/${name}`,
            `**/${name}/src/**`,
            `**/${name}/testing/**`,
          ]),
          message:
            'See docs/architecture.md for which folder may import which.',
        },
        ...otherPatterns,
      ],
    },
  ],
});

const nodeModules = {group: ['node:*'], message: onlyOnNode};
const tests = ['**/*.test.js'];

/** The folders of `app/src/`, lowest first. Each imports only those before it. */
const APP_LAYERS = [
  ['theme', 'assets'],
  ['i18n'],
  ['api'],
  ['storage'],
  ['cache'],
  ['logic'],
  ['contexts'],
  ['components/base'],
  ['hooks'],
  ['components'],
  ['screens'],
  ['navigation'],
];

const inApp = folder => path.join(__dirname, 'app/src', folder);
const layerZones = APP_LAYERS.slice(0, -1).flatMap((layer, index) =>
  APP_LAYERS.slice(index + 1)
    .flat()
    .map(higher => ({
      target: layer.map(inApp),
      from: inApp(higher),
      except:
        higher === 'components' &&
        ['components/base', 'hooks'].includes(layer[0])
          ? ['./base']
          : [],
      message: 'The app’s layers point one way: see docs/app.md.',
    })),
);

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/.data',
    '/app/android',
    '/app/ios',
    '/preview/dist',
    '/preview/test-results',
  ],
  parserOptions: {
    ecmaVersion: 'latest',
    requireConfigFile: false,
    babelOptions: {parserOpts: {plugins: ['jsx']}},
    sourceType: 'module',
  },
  env: {es2022: true},
  globals: {TextEncoder: 'readonly', btoa: 'readonly'},
  rules: {
    'no-undef': 'error',
    'no-unused-vars': [
      'error',
      {argsIgnorePattern: '^_', ignoreRestSiblings: true},
    ],
    'max-lines': ['error', {max: 400, skipBlankLines: true}],
  },
  overrides: [
    {
      files: [
        '*.config.js',
        'app/testing/**',
        'bench/**',
        'preview/**',
        'scripts/**',
        'server/**',
        ...tests,
      ],
      env: {node: true},
    },
    {files: ['preview/**', 'bench/**'], env: {browser: true}},
    {files: ['app/testing/**'], env: {jest: true}},
    {
      files: ['app/index.js', 'app/App.js', 'app/src/**', 'rules/src/**'],
      excludedFiles: tests,
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...[...missingGlobals, ...browserGlobals].map(name => ({
            name,
            message: onlyOnNode,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...missingProperties.map(api => ({...api, message: onlyOnNode})),
        ],
      },
    },
    {
      files: ['rules/src/**'],
      excludedFiles: tests,
      rules: mayNotImport(['app', 'preview', 'server'], nodeModules, {
        group: ['react', 'react-native*'],
        message: 'Rules are pure, and run on the server too.',
      }),
    },
    {
      files: ['app/index.js', 'app/App.js', 'app/src/**'],
      excludedFiles: tests,
      rules: mayNotImport(['preview', 'server'], nodeModules, {
        group: ['react-dom', 'react-native-web', '**/rules/src/**'],
        message: 'The app has no web branch, and takes rules by package name.',
      }),
    },
    {
      files: ['app/src/**'],
      excludedFiles: tests,
      plugins: ['import'],
      rules: {'import/no-restricted-paths': ['error', {zones: layerZones}]},
    },
    {
      files: ['app/src/**'],
      excludedFiles: ['app/src/{cache,storage}/**', ...tests],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'MemberExpression[property.name=/^(invalidateQueries|[gs]etQueriesData|pageParams)$/]',
            message: 'Use cache/records.js: see docs/app.md.',
          },
        ],
      },
    },
    {
      files: ['server/**'],
      excludedFiles: ['server/src/rules.js'],
      rules: mayNotImport(['app', 'preview', 'rules']),
    },
    {files: ['preview/src/**'], rules: mayNotImport(['server'])},
  ],
};
