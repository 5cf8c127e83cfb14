const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Each directory under src/ may import only the directories listed for it.
const ALLOWED_IMPORTS = {
  guideline: [],
  engine: ['guideline'],
  utils: ['engine', 'guideline'],
  inputs: ['utils', 'engine', 'guideline'],
  advice: ['inputs', 'utils', 'engine', 'guideline'],
  services: ['engine'],
  stores: ['services', 'advice', 'inputs', 'utils', 'engine', 'guideline'],
  components: ['utils', 'engine', 'guideline'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [directory, ...allowedDirectories].map((name) => `./${name}`),
}));

const TEST_FILES = ['**/*.test.js', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', 'output/', '**/.expo/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './', from: ['./dev', './test'] }] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks Object.groupBy.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks Map.groupBy.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Browser branches belong in dev/.' },
      ],
    },
  },
  {
    files: ['src/{engine,guideline,inputs,advice,utils}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'zustand*'] }] },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', '{benchmarks,e2e,plugins,scripts}/**'],
    languageOptions: { globals: globals.node },
  },
]);
