import js from '@eslint/js'
import stylistic from '@stylistic/eslint-plugin'
import importPlugin from 'eslint-plugin-import'
import jest from 'eslint-plugin-jest'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TESTS = ['**/__tests__/**', 'test/**']

/** Imports run one way: a layer may import only the layers after it, and the folders beside it in its own. */
const oneWay = (root, layers) => layers.slice(1).map((layer, index) => ({
  target: layer.map((name) => `${root}/${name}`),
  from: layers.slice(0, index + 1).flat().map((name) => `${root}/${name}`),
  message: `Imports run one way: ${layers.map((names) => names.join(' | ')).join(' > ')}`,
}))

const APPS = ['backend', 'mobile', 'admin']

const zones = [
  ...oneWay('.', [['test', 'bench'], ['dev'], APPS, ['packages']]),
  ...APPS.map((app) => ({ target: app, from: APPS.filter((other) => other !== app), message: 'Apps share code through packages/.' })),
  ...oneWay('backend/src', [
    ['index.ts', 'choreThread.ts', 'setup'],
    ['adapters'],
    ['server.ts', 'app.ts'],
    ['routes'],
    ['controllers', 'middlewares', 'jobs'],
    ['services'],
    ['models'],
    ['migrations', 'ports', 'config', 'lang', 'utils'],
  ]),
  ...oneWay('mobile', [
    ['index.ts'],
    ['device'],
    ['App.tsx'],
    ['navigation'],
    ['screens'],
    ['components', 'hooks'],
    ['stores'],
    ['services'],
    ['models', 'ports', 'config', 'lang', 'utils'],
  ]),
  ...oneWay('admin/src', [
    ['main.tsx', 'App.tsx'],
    ['pages'],
    ['components', 'hooks', 'context'],
    ['services'],
    ['models', 'config', 'lang', 'utils'],
  ]),
]

/** Each of these projects has its own meaning of `@/`. */
const resolvers = ['mobile', 'admin', 'dev/app', 'dev/browser', 'dev/phone'].map((project) => ({
  files: [`${project}/**`],
  settings: { 'import/resolver': { typescript: { project: `${project === 'dev/app' ? 'dev/phone' : project}/tsconfig.json` } } },
}))

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/.data/', '**/.cache/', '**/test-results/', '**/ios/', '**/android/'] },
  js.configs.recommended,
  ...tseslint.configs.recommended,
  importPlugin.flatConfigs.typescript,
  stylistic.configs.customize({ braceStyle: '1tbs', arrowParens: true, quoteProps: 'as-needed' }),
  {
    languageOptions: { globals: globals.node },
    settings: { 'import/ignore': ['node_modules'], 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'func-style': ['error', 'expression'],
      'no-console': 'error',
      'object-shorthand': 'error',
      'prefer-arrow-callback': 'error',
      '@stylistic/jsx-one-expression-per-line': 'off',
      '@stylistic/multiline-ternary': 'off',
      '@stylistic/max-len': ['error', { code: 140, ignoreStrings: true, ignoreTemplateLiterals: true }],
      '@stylistic/quotes': ['error', 'single', { avoidEscape: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/no-duplicates': 'error',
    },
  },
  ...resolvers,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  {
    files: ['{mobile,admin,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  // Metro's configuration is CommonJS.
  { files: ['**/metro.config.js', 'mobile/config/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Commands talk to the terminal; everything else logs.
  { files: ['dev/**', 'bench/**', 'test/**', 'backend/src/setup/**', '*/scripts/**'], rules: { 'no-console': 'off' } },
  {
    files: ['**/*.test.{ts,tsx}'],
    ...jest.configs['flat/recommended'],
    rules: {
      ...jest.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', '**.expect'] }],
      'jest/no-disabled-tests': 'error',
    },
  },
]
