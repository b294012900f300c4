const APP_FILES = ['./index.js', './App.js', 'src/**'];

// Each layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['context'],
  ['services'],
];
const layerZones = LAYERS.flatMap((directories, layerIndex) =>
  directories.flatMap(directory =>
    LAYERS.slice(0, layerIndex)
      .flat()
      .map(outerDirectory => ({
        target: `./src/${directory}`,
        from: `./src/${outerDirectory}`,
        except: outerDirectory === 'navigation' ? ['./routeNames.js'] : [],
      })),
  ),
);

// index.js passes these to createServices; the preview and the tests pass stand-ins.
const NATIVE_ONLY_MODULES = [
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'react-native-fs',
  'react-native-maps',
  'react-native-sqlite-storage',
  'react-native-zip-archive',
];

const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'coverage/', '*.d.ts', '!.*.js'],
  env: {es2022: true},
  rules: {
    'no-empty': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: ['./index.js', './App.js', './src'],
            from: ['./dev', './server', './__tests__'],
          },
          {target: './server', from: ['./dev', './src']},
        ],
      },
    ],
  },
  overrides: [
    {
      files: APP_FILES,
      globals: {TextEncoder: 'readonly'},
      rules: {
        'no-restricted-globals': [
          'error',
          ...[
            'TextDecoder',
            'structuredClone',
            'WebAssembly',
            'window',
            'document',
          ].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
            message: HERMES_MESSAGE,
          },
          {
            selector:
              'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat)$/]',
            message: HERMES_MESSAGE,
          },
        ],
      },
    },
    {
      files: ['App.js', 'src/**'],
      rules: {'no-restricted-imports': ['error', {paths: NATIVE_ONLY_MODULES}]},
    },
    {
      files: ['src/services/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {paths: [...NATIVE_ONLY_MODULES, 'react', 'react-native']},
        ],
      },
    },
    {
      files: ['server/**', 'dev/**', 'e2e/**', '__tests__/**'],
      env: {node: true},
    },
    {files: ['dev/**', 'e2e/**'], env: {browser: true}},
    {files: ['__tests__/**'], env: {jest: true}},
  ],
};
