/** Imports run one way: screens → redux → services → domain, and server → domain. */
const forbid = (files, patterns) => ({ files, rules: { 'no-restricted-imports': ['error', { patterns }] } });
const UI = ['**/screens/**', '**/components/**', '**/navigation/**'];
const BEYOND_CONTROLS = 'forms records shell screens navigation redux services'
  .split(' ')
  .map((name) => `**/${name}/**`);

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  globals: { btoa: 'readonly', crypto: 'readonly', TextEncoder: 'readonly' },
  ignorePatterns: ['dist/', 'build/', 'android/', 'ios/'],
  rules: { curly: 'off', 'no-void': 'off', eqeqeq: ['error', 'always', { null: 'ignore' }] },
  overrides: [
    { files: ['*.web.js', 'web/**', '__tests__/browser/**', 'bench/**'], env: { browser: true } },
    {
      files: ['server/**', 'web/**', 'bench/**', 'scripts/**', '__tests__/**', '*.cjs'],
      env: { node: true },
    },
    { files: ['*.cjs'], parserOptions: { ecmaVersion: 2022 } },
    { files: ['src/**'], rules: { 'no-console': 'error' } },
    forbid(
      ['src/domain/**'],
      [...UI, '**/redux/**', '**/services/**', '**/server/**', 'react*', '@reduxjs/*', 'node:*'],
    ),
    forbid(['src/services/**'], [...UI, '**/redux/**']),
    forbid(['src/redux/**'], UI),
    // Plain controls know no store and no route, and nothing of the components that do.
    forbid(['src/components/ui/**'], [...BEYOND_CONTROLS, 'react-redux', '@react-navigation/*']),
    forbid(['src/components/{forms,records,shell}/**'], ['**/screens/**']),
    forbid(['server/**'], [...UI, '**/redux/**', '**/services/**']),
  ],
};
