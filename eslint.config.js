import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const FEATURES_DIRECTORY = 'apps/mobile/src/features';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const featureZones = readdirSync(new URL(FEATURES_DIRECTORY, import.meta.url)).map((feature) => ({
  target: `${FEATURES_DIRECTORY}/${feature}`,
  from: FEATURES_DIRECTORY,
  except: [feature],
  message: 'A feature does not import another feature; compose them in a route.',
}));

const hermesMessage = 'Hermes, the engine on phones, does not have it.';
const layerMessage = 'Imports run one way: routes, features, src/shared, packages.';
const importZones = [
  ...featureZones,
  { target: 'apps/mobile/src', from: 'apps/mobile/app', message: layerMessage },
  { target: 'apps/mobile/src/shared', from: FEATURES_DIRECTORY, message: layerMessage },
  { target: 'packages', from: 'apps', message: layerMessage },
  { target: ['apps', 'packages'], from: ['dev', 'test', 'bench'], message: 'Product code imports no tooling.' },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  js.configs.recommended,
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
    // The type checker covers these rules, and they parse all of node_modules.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'apps/mobile/tsconfig.json'] } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-deprecated': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['{apps/mobile,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: hermesMessage },
        { object: 'Object', property: 'groupBy', message: hermesMessage },
      ],
    },
  },
);
