const reactNativeConfig = require('@react-native/eslint-config/flat');

const PHONE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@invertase/react-native-apple-authentication',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-google-signin/google-signin',
  '@realm/react',
  '@sentry/react-native',
  'expo*',
  'react-native-audio-api',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-keychain',
  'react-native-share',
  'realm',
];

const DEV_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?dev/',
  message: 'Release code must not import from dev/.',
};
const NATIVE_IMPORTS = [
  {
    regex: '^\\.{1,2}/(.*/)?native/',
    message: 'Only the entry points import src/native/.',
  },
  {
    group: PHONE_ONLY_PACKAGES.map(name => `/${name}`),
    allowTypeImports: true,
    message: 'Only src/native/ imports a package that needs a phone.',
  },
];
const REACT_IMPORTS = {
  regex: '^(react|react-native|react-native-reanimated)$',
  message: 'This layer must not depend on React.',
};
const UI_LAYERS = ['screens', 'components', 'hooks', 'contexts', 'theme'];

function getLayerImports(layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})/`,
    message: 'Imports point down the layers; see docs/architecture.md.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

function includeMtsFiles(config) {
  return config.files?.includes('**/*.ts')
    ? { ...config, files: [...config.files, '**/*.mts'] }
    : config;
}

module.exports = [
  {
    ignores: ['**/build/', '**/dist/', 'server/data/', 'src/api/generated/'],
  },
  ...reactNativeConfig.map(includeMtsFiles),
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      curly: 'off',
      'no-void': ['error', { allowAsStatement: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  restrictImports(['index.js', 'src/native/**', 'server/src/**'], []),
  restrictImports(['App.tsx', 'src/screens/**'], NATIVE_IMPORTS),
  restrictImports(
    ['src/{components,hooks,contexts,reducers,theme}/**'],
    [...NATIVE_IMPORTS, getLayerImports(['screens'])],
  ),
  restrictImports(
    ['src/{services,audio}/**'],
    [...NATIVE_IMPORTS, REACT_IMPORTS, getLayerImports(UI_LAYERS)],
  ),
  restrictImports(
    ['src/{api,models}/**'],
    [
      ...NATIVE_IMPORTS,
      REACT_IMPORTS,
      getLayerImports([...UI_LAYERS, 'services', 'audio']),
    ],
  ),
  restrictImports(
    ['server/src/worker/**'],
    [
      {
        regex: '^((\\.\\./)+db/|drizzle-orm|better-sqlite3)',
        message: 'The worker has no database access.',
      },
    ],
  ),
];
