import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const UNTYPED_FILES = ['**/test/**', 'e2e/**', '**/*.config.{ts,mts}'];
const GLOBALS_MISSING_IN_HERMES = ['TextDecoder', 'ReadableStream', 'structuredClone', 'crypto'];
const INTL_MEMBERS_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.cache',
    '.data',
    '**/test-results',
    'apps/mobile/{android,ios}',
    'apps/server/src/database/schema.ts',
  ]),
  eslint.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    rules: { eqeqeq: 'error' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: UNTYPED_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', { max: 300 }],
    },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    ignores: ['apps/mobile/src/device/browser/**'],
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
      'no-restricted-properties': [
        'error',
        ...INTL_MEMBERS_MISSING_IN_HERMES.map((property) => ({ object: 'Intl', property })),
        { object: 'Object', property: 'groupBy' },
        { property: 'toSorted' },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>; Metro bundles the whole index.',
        },
      ],
    },
  },
);
