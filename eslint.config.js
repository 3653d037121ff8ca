import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

/** Each directory of src/, and the other directories that it may import. */
const ALLOWED_IMPORTS = {
  xml: [],
  xsd: ['xml'],
  bridge: [],
  platform: [],
  engine: ['xsd', 'xml', 'bridge'],
  editor: ['xml', 'bridge'],
  compare: ['editor', 'xml', 'bridge'],
  storage: ['platform', 'xml'],
  samples: [],
  store: ['samples', 'engine', 'editor', 'storage', 'platform', 'bridge', 'xml'],
  ui: ['engine', 'editor', 'platform', 'bridge', 'xml'],
  screens: [
    'samples',
    'ui',
    'store',
    'storage',
    'engine',
    'editor',
    'compare',
    'platform',
    'bridge',
    'xml',
  ],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, 'generated', ...allowedLayers].map(directory => `./${directory}`),
}));

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'src/generated']),
  js.configs.recommended,
  typescript.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'tsconfig.web.json', 'tsconfig.node.json'] },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Code units and typed-array columns are plain numbers that enums give names to.
      '@typescript-eslint/no-unsafe-enum-comparison': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test'] }] },
      ],
    },
  },
  {
    files: ['src/{xml,xsd,engine}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'node:*'] }] },
  },
  { files: ['src/{screens,ui}/**', '**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
