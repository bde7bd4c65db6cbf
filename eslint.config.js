const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer of src/ and the other layers that it may import. */
const allowedImports = {
  app: ['providers', 'hooks', 'ui', 'models'],
  providers: ['hooks', 'store', 'services', 'ui', 'models'],
  hooks: ['store', 'services', 'models'],
  store: ['services', 'models'],
  device: ['services', 'ui', 'models'],
  services: ['models'],
  ui: ['models'],
  models: [],
};

const layerZones = Object.entries(allowedImports).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
}));

const releaseZone = {
  target: ['./src', './index.ts', './app.config.ts'],
  from: ['./dev', './tests', './e2e'],
  message: 'The release must build without dev/, tests/ and e2e/.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    '.artifacts',
    'coverage',
    'server/.venv',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a stand-in from dev/.' },
      ],
    },
  },
  {
    files: ['src/models/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'axios'] }],
    },
  },
]);
