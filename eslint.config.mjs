import js from '@eslint/js';
import nx from '@nx/eslint-plugin';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

/** Only the adapters in apps/windlayer may import these. */
const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-community/geolocation',
  'expo*',
  'react-native-background-actions',
  'react-native-bootsplash',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-pager-view',
  'react-native-permissions',
  'react-native-share',
];

const SHARED_TYPES = ['domain', 'platform', 'state', 'theme', 'ui'];

/** Project type -> the project types that it may import. */
const ALLOWED_DEPENDENCIES = {
  domain: [],
  platform: ['domain'],
  theme: [],
  'data-access': ['domain', 'platform'],
  state: ['domain', 'platform', 'data-access'],
  ui: ['domain', 'theme'],
  feature: SHARED_TYPES,
  shell: [...SHARED_TYPES, 'feature'],
  app: ['domain', 'platform', 'theme', 'ui', 'shell'],
  'stand-ins': ['domain', 'platform'],
  dev: [...SHARED_TYPES, 'data-access', 'feature', 'shell', 'stand-ins', 'dev'],
  test: [...SHARED_TYPES, 'data-access', 'shell', 'stand-ins', 'dev'],
};

function createBoundaryRule(additionalTypes) {
  const depConstraints = Object.entries(ALLOWED_DEPENDENCIES).map(
    ([type, allowedTypes]) => ({
      sourceTag: `type:${type}`,
      onlyDependOnLibsWithTags: [...allowedTypes, ...additionalTypes].map(
        (allowedType) => `type:${allowedType}`,
      ),
      bannedExternalImports: type === 'app' ? [] : NATIVE_ONLY_PACKAGES,
    }),
  );
  return { '@nx/enforce-module-boundaries': ['error', { depConstraints }] };
}

export default typescript.config(
  { ignores: ['**/dist', 'apps/windlayer/android', 'apps/windlayer/ios'] },
  js.configs.recommended,
  typescript.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    plugins: { '@nx': nx, import: importPlugin },
    settings: {
      ...importPlugin.flatConfigs.typescript.settings,
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
    },
  },
  {
    files: ['{apps,libs,dev,test}/**/*.{ts,tsx}'],
    rules: createBoundaryRule([]),
  },
  {
    files: ['{apps,libs,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.spec.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  { files: ['**/*.spec.*'], rules: createBoundaryRule(['stand-ins']) },
  {
    // Tool configuration runs as CommonJS in Node.
    files: ['**/*.{js,cjs}'],
    rules: {
      'no-undef': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
