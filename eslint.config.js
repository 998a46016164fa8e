import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import typescript from 'typescript-eslint'

const APP_SOURCE = ['app/App.tsx', 'app/src/**/*.{ts,tsx}']
const SOURCE = [...APP_SOURCE, '{core,server}/src/**/*.ts', '{scripts,bench}/**/*.ts']
const COLOUR = String.raw`/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|^(rgb|hsl)a?\(/i`

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'data', 'app/android', 'app/ios']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: {
      globals: Object.fromEntries(
        ['__dirname', 'console', 'jest', 'module', 'process', 'require', 'URL'].map((name) => [
          name,
          'readonly',
        ]),
      ),
    },
  },
  {
    // Jest's mock factories and the tools' CommonJS configs cannot use import.
    files: ['app/*.js', 'app/test/**', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      // Checking handlers for a void return is the slowest part of this rule by far.
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: [String.raw`\.(png|ttf)$`] }],
    },
    ignores: ['app/test/**'],
  },
  {
    files: APP_SOURCE,
    ignores: ['app/src/components/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Button', 'Alert', 'Modal'],
          message: 'Use the house component from app/src/components.',
        },
      ],
    },
  },
  {
    files: APP_SOURCE,
    ignores: ['app/src/theme/**', 'app/src/components/art/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
)
