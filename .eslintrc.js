const NATIVE_PACKAGES = [
  'react-native-sqlite-storage',
  'react-native-share',
  'react-native-localize',
  '@react-native-async-storage/async-storage',
  '@dr.pogodin/react-native-fs',
  '@react-native-documents/picker',
  '@react-native-community/datetimepicker',
];

const DISCOURAGED_IMPORTS = [
  {
    name: 'react-native',
    importNames: ['Pressable'],
    message:
      'Use PressTarget or GuardedPressable, which ignore the second touch of a double tap.',
  },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/NAME: the barrel adds 2.3 MB.',
  },
];

/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  styles: [],
  database: ['domain'],
  services: ['domain', 'database'],
  native: ['domain', 'database', 'services'],
  store: ['domain', 'database', 'services'],
  hooks: ['domain', 'services', 'store', 'styles'],
  components: ['domain', 'services', 'hooks', 'styles'],
  screens: ['domain', 'store', 'hooks', 'styles', 'components', 'navigation'],
  navigation: ['store', 'hooks', 'styles', 'components', 'screens'],
};

function restrictImports(directories, packages) {
  const patterns = [...directories, 'dev', 'test', 'e2e', 'bench'].map(
    directory => ({
      group: [`../**/${directory}/**`, `./${directory}/**`],
      message: `This module must not depend on ${directory}/. See docs/architecture.md.`,
    }),
  );
  const paths = [...DISCOURAGED_IMPORTS, ...packages, 'react-dom'];
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }],
  };
}

function createBoundaryOverride([directory, allowedDirectories]) {
  const directories = Object.keys(ALLOWED_IMPORTS).filter(
    other => other !== directory && !allowedDirectories.includes(other),
  );
  const packages = directory === 'native' ? [] : [...NATIVE_PACKAGES];
  if (directory === 'domain' || directory === 'database') {
    packages.push('react', 'react-native');
  }
  return {
    files: [`src/${directory}/**/*.{ts,tsx}`],
    rules: restrictImports(directories, packages),
  };
}

const message = 'Hermes does not implement this API.';
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property })),
];
const MISSING_GLOBALS = [
  'structuredClone',
  'TextDecoder',
  'crypto',
  'Iterator',
];
const MISSING_SYNTAX = [
  // Iterator helpers, such as map.values().filter().
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
  'Property[key.name=/^(signDisplay|notation)$/]',
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', '!.eslintrc.js'],
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}'],
      rules: {
        ...restrictImports(['database', 'native'], NATIVE_PACKAGES),
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(entry => ({ ...entry, message })),
        ],
        'no-restricted-syntax': [
          'error',
          ...MISSING_SYNTAX.map(selector => ({ selector, message })),
        ],
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({ name, message })),
          ...NETWORK_GLOBALS.map(name => ({
            name,
            message: 'The app makes no network requests.',
          })),
        ],
      },
    },
    ...Object.entries(ALLOWED_IMPORTS).map(createBoundaryOverride),
    { files: ['dev/**', 'e2e/**', 'bench/**'], env: { browser: true } },
    { files: ['test/**'], env: { jest: true, es2020: true } },
    {
      files: ['*.mts', '*.mjs'],
      parser: '@typescript-eslint/parser',
      env: { node: true },
    },
  ],
};
