import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tooling = ['dev', 'test', 'bench'];

const nativeOnly = {
  message: 'This library needs a phone: use it under mobile/src/device/native/.',
  group: [
    '**/device/native/**',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    'react-native-blob-util',
    'react-native-create-thumbnail',
    'react-native-image-picker',
    '@react-native-documents/picker',
    '@sbaiahmed1/react-native-blur',
    'react-native-incall-manager',
    'react-native-device-info',
    'react-native-keychain',
    'react-native-linear-gradient',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-vision-camera',
    'react-native-webrtc',
  ],
};

function forbidImports(workspaces, ...otherPatterns) {
  const direction = {
    regex: `^(@meanwhile/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
    message: 'Imports point one way: dev, test, bench -> backend, mobile -> contract.',
  };
  return { 'no-restricted-imports': ['error', { patterns: [direction, ...otherPatterns] }] };
}

export default defineConfig(
  globalIgnores(['**/dist', 'mobile/android', 'mobile/ios', 'screens', 'test-results', '.data']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // RTK Query spells "takes no argument" as `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['{contract,backend,mobile}/src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  { files: ['{mobile/src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['contract/**'], rules: forbidImports([...tooling, 'backend', 'mobile']) },
  { files: ['backend/**'], rules: forbidImports([...tooling, 'mobile']) },
  { files: ['mobile/src/**'], rules: forbidImports([...tooling, 'backend'], nativeOnly) },
  { files: ['mobile/src/device/native/**'], rules: forbidImports([...tooling, 'backend']) },
  {
    files: ['mobile/*.config.js', 'dev/phone/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
