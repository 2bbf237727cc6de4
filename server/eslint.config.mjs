import eslint from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['dist', 'coverage']),
  eslint.configs.recommended,
  {rules: {curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error'}},
  {files: ['**/*.js'], languageOptions: {sourceType: 'commonjs'}},
  {files: ['**/*.ts'], extends: [typescriptEslint.configs.recommended]},
  {
    files: ['**/*.ts'],
    ignores: ['test/**', '**/*.spec.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true, tsconfigRootDir: import.meta.dirname}},
    rules: {'@typescript-eslint/no-non-null-assertion': 'error'},
  },
  {files: ['src/**'], rules: {'no-console': 'error'}},
);
