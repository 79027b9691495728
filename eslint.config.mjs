import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}'];
const TEST_SUPPORT_FILES = [...TEST_FILES, '**/testing/**'];

const DEVICE_LIBRARIES = {
  regex:
    '^(@notifee/|@react-native-community/(datetimepicker|geolocation|netinfo)|expo$|expo-(?!image$)|drizzle-orm/expo-sqlite|react-native-(bootsplash|device-info|image-picker|image-viewing|keychain|maps|permissions|vision-camera|webview))',
  message:
    'Only app/platform/native imports a device library. Use PlatformServices.',
};
const NATIVE_ADAPTERS = {
  regex: '(^|/)native/',
  message: 'Only index.js imports the native adapters. Use PlatformServices.',
};
const NODE_MODULES = {
  regex: '^node:',
  message: 'This code runs on the phone, without Node.',
};
const REACT_LIBRARIES = {
  regex: '^react',
  message: 'This code runs on the server, without React.',
};
const TEST_SUPPORT = {
  regex: '(^|/)testing/',
  message: 'Only tests import test support code.',
};

const PLATFORM_SPECIFIC_APIS = {
  regex: '^react-native$',
  importNames: ['Alert', 'BackHandler', 'Image', 'SafeAreaView'],
  message:
    'These behave differently on each platform. Use useConfirm, useBackHandler, ContentImage or safe-area insets.',
};

const HERMES_BANS = [
  'CallExpression[callee.property.name=/^(toSorted|toSpliced|groupBy|withResolvers|fromAsync)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'MemberExpression[object.name="crypto"]',
].map(selector => ({
  selector,
  message:
    'Hermes does not implement this built-in on every supported platform.',
}));

const NATIVE_PROP_BANS = [
  {
    selector:
      'JSXOpeningElement[name.name="Text"] > JSXAttribute[name.name="aria-live"]',
    message: 'On a phone, Text ignores aria-live. Use accessibilityLiveRegion.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(ActivityIndicator|Slider)$/] > JSXAttribute[name.name="aria-label"]',
    message:
      'On a phone, this component ignores aria-label. Use accessibilityLabel.',
  },
];

function createDirectoryBan(...directories) {
  const alternatives = directories.join('|');
  return {
    regex: `^((\\.\\./)+(${alternatives})/|@townbell/(${alternatives}))`,
    message: `This directory must not import ${directories.join(', ')}.`,
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_SUPPORT_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

const TOOLING_DIRECTORIES = ['dev', 'e2e', 'benchmarks', 'scripts'];
const APP_BANS = [
  createDirectoryBan('server', ...TOOLING_DIRECTORIES),
  NODE_MODULES,
  TEST_SUPPORT,
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '.expo/',
    'android/',
    'ios/',
    'screenshots/',
    'test-results/',
    '**/*.generated.*',
  ]),
  eslint.configs.recommended,
  {files: ['**/*.{js,mjs,cjs}'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: './tsconfig.json',
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        {ignoreArrowShorthand: true},
      ],
      '@typescript-eslint/no-require-imports': [
        'error',
        {allow: ['\\.(png|ttf)$']},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        {allowNumber: true},
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
    },
  },
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TEST_SUPPORT_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'Buffer',
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name="transaction"] > :function[async=true]',
          message:
            'A SQLite transaction rolls back only with a synchronous callback.',
        },
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], CallExpression[callee.object.name="Date"][callee.property.name="now"]',
          message: 'Read the time from the platform clock.',
        },
        ...HERMES_BANS,
        ...NATIVE_PROP_BANS,
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_SUPPORT_FILES,
    rules: {'no-restricted-syntax': ['error', ...HERMES_BANS]},
  },
  restrictImports(
    ['app/**'],
    [...APP_BANS, DEVICE_LIBRARIES, NATIVE_ADAPTERS, PLATFORM_SPECIFIC_APIS],
  ),
  restrictImports(['app/platform/native/**', 'index.js'], APP_BANS),
  restrictImports(
    ['server/**'],
    [
      createDirectoryBan('app', ...TOOLING_DIRECTORIES),
      REACT_LIBRARIES,
      TEST_SUPPORT,
    ],
  ),
  restrictImports(
    ['domain/**'],
    [
      createDirectoryBan('app', 'server', ...TOOLING_DIRECTORIES),
      NODE_MODULES,
      REACT_LIBRARIES,
      TEST_SUPPORT,
    ],
  ),
  {
    files: TEST_FILES,
    extends: [typescript.configs.disableTypeChecked],
    rules: {'@typescript-eslint/no-non-null-assertion': 'off'},
  },
);
