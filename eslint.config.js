const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer imports only the layers after it.
const LAYERS = ['app', 'pages', 'features', 'entities', 'shared'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

function listSubdirectories(directory) {
  return readdirSync(join(__dirname, directory), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => `${directory}/${entry.name}`);
}

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: 'A layer imports only the layers below it.',
}));

// Entities may import one another through `@x`, which steiger checks.
const sliceZones = [
  listSubdirectories('./src/pages').flatMap(listSubdirectories),
  listSubdirectories('./src/features'),
].flatMap((slices) =>
  slices.map((slice) => ({
    target: slice,
    from: slices.filter((otherSlice) => otherSlice !== slice),
    message: 'Slices of one layer do not import each other. Move the shared code down a layer.',
  })),
);

const entryPointZones = [
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './e2e', './scripts', './server'],
    message: 'Production code imports no dev, test or server code.',
  },
  {
    target: ['./dev/**', './src/app/*.{ts,tsx}', './src/app/!(adapters)/**'],
    from: './src/app/adapters',
    message: 'Only the root index.ts imports the native adapters. Use getDevice().',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'dev/preview/public',
    'server',
    'android',
    'ios',
    'coverage',
    'test-results',
    '**/.expo',
    '**/dist',
    'src/shared/api/generated',
  ]),
  expoConfig,
  {
    // Without this, the import rules parse every imported package.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The index bundles every icon. Import lucide-react-native/icons/<name>.',
            },
            {
              name: 'dayjs/plugin/timezone',
              message: 'It returns wrong times on iOS. Use src/shared/lib/timezones.ts.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not have it.' },
        { property: 'groupBy', message: 'Hermes does not have it.' },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // `require` loads a screen on first use, and is the only import that `jest.mock` factories have.
    files: ['src/app/modules/**', 'tailwind.config.ts', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // `require` resolves the asset types that metro.config.js adds, and keeps WebRTC, MapLibre, the
    // camera and the media libraries off the start-up path.
    files: [
      'src/app/adapters/{call,camera}.ts',
      'src/app/adapters/map/{asset-urls,index}.ts',
      'src/app/adapters/media/index.ts',
    ],
    rules: {
      '@typescript-eslint/no-require-imports': [
        'error',
        {
          allow: [
            '\\.(pmtiles|pbf)$',
            '^\\./(native-call-audio|native-camera|renderer)$',
            '^\\./(media-(picker|encoder|library)|video-editor|VideoPlayer)$',
          ],
        },
      ],
    },
  },
  {
    // These run in Node, where Metro does not inline `process.env`.
    files: ['e2e/**', 'scripts/**'],
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...sliceZones, ...entryPointZones] },
      ],
    },
  },
]);
