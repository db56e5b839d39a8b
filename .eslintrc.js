// Top to bottom: a layer imports only from its own row and the rows below.
const LAYERS = [
  ['scenes'],
  ['features'],
  ['data'],
  ['components'],
  ['context', 'theme', 'i18n'],
  ['services'],
  ['domain'],
  ['assets'],
];

const SOURCE_BANS = [
  {
    group: ['/services/device', './device'],
    message: 'Only entry points import the device adapters.',
  },
  {
    group: ['**/dev/**', '**/test/**'],
    message: 'The app never imports dev or test code.',
  },
  {group: ['../*'], message: 'Import from the root of src.'},
];

const FRAMEWORK_BAN = {
  group: ['/react*', '/@react*', '/redux*', '/@redux*', '/@notifee'],
  message: 'The domain is pure: no React, Redux or native code.',
};

const layerRules = LAYERS.flatMap((row, depth) =>
  row.map(folder => ({
    files: [`src/${folder}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...SOURCE_BANS,
            ...LAYERS.slice(0, depth).map(above => ({
              group: above.map(name => `/${name}`),
              message: 'Imports go down the layers, never up.',
            })),
            ...(folder === 'domain' ? [FRAMEWORK_BAN] : []),
          ],
        },
      ],
    },
  })),
);

const notOnHermes = ban => ({...ban, message: 'Missing or partial on Hermes.'});

const HERMES_SYNTAX_BANS = [
  "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
  // Iterator helpers, such as `map.values().filter(...)`.
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
].map(selector => notOnHermes({selector}));

const COLOUR_BAN = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Colours live in src/theme.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/', 'vendor/'],
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {files: ['dev/**', 'test/**'], env: {browser: true, node: true}},
    {files: ['test/**'], env: {jest: true}},
    {
      files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-imports': ['error', {patterns: SOURCE_BANS}],
        'no-restricted-globals': [
          'error',
          ...[
            'TextDecoder',
            'crypto',
            'structuredClone',
            'Buffer',
            'Iterator',
            'atob',
            'URL',
          ].map(name => notOnHermes({name})),
        ],
        'no-restricted-properties': [
          'error',
          notOnHermes({property: 'toSorted'}),
          notOnHermes({object: 'Object', property: 'groupBy'}),
          notOnHermes({object: 'Map', property: 'groupBy'}),
        ],
        'no-restricted-syntax': ['error', ...HERMES_SYNTAX_BANS, COLOUR_BAN],
      },
    },
    {
      files: ['src/theme/**'],
      rules: {'no-restricted-syntax': ['error', ...HERMES_SYNTAX_BANS]},
    },
    ...layerRules,
  ],
};
