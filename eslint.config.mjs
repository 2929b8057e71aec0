import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/test-utils/**', 'e2e/**'];

/** Imports point one way: domain ← server, mobile ← dev ← e2e, benchmarks. */
function forbidWorkspaces(workspaceName, forbiddenNames, paths = []) {
  const group = forbiddenNames.flatMap((name) => [`@qafila/${name}`, `**/../${name}/**`]);
  return {
    files: [`${workspaceName}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths, patterns: [{ group }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'e2e/output/', 'mobile/android/', 'mobile/ios/']),
  expoConfig,
  {
    rules: {
      // TypeScript resolves and checks imports; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal', 'unknown'], 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescriptEslint.parser },
    plugins: { '@typescript-eslint': typescriptEslint.plugin },
    rules: {
      'no-undef': 'off',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: [...TEST_FILES, '**/tailwind.config.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['mobile/src/**'],
    ignores: [...TEST_FILES, 'mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-fA-F]{3,8}$|rgba?\\(/]', message: 'Use a colour from theme/tokens.ts.' },
        {
          selector:
            'JSXAttribute[name.name="className"] Literal[value=/(^| )-?([mp][lr]|left|right|rounded-[tb]?[lr]|border-[lrse])-/]',
          message: 'Use a start or end class, which mirrors in a right-to-left layout.',
        },
        {
          selector: 'JSXAttribute[name.name="pointerEvents"]',
          message: 'The prop is deprecated; use style.pointerEvents.',
        },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  forbidWorkspaces('domain', ['server', 'mobile', 'dev', 'e2e', 'benchmarks']),
  forbidWorkspaces('server', ['mobile', 'dev', 'e2e', 'benchmarks']),
  // The package roots of these libraries would put every locale or icon set into the bundle.
  forbidWorkspaces('mobile', ['server', 'dev', 'e2e', 'benchmarks'], ['date-fns', '@expo/vector-icons']),
  forbidWorkspaces('dev', ['e2e', 'benchmarks']),
);
