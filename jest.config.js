const babelTransform = [
  'babel-jest',
  { configFile: require.resolve('./apps/windlayer/babel.config.js') },
];

/** Packages that publish only ES modules or uncompiled sources. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@?expo',
  '@reduxjs',
  'd3-',
  'immer',
  'internmap',
  'react-error-boundary',
  'react-redux',
];

const sharedConfig = {
  transform: {
    '\\.[cm]?[jt]sx?$': babelTransform,
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
  modulePathIgnorePatterns: ['<rootDir>/.nx'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: [
        '<rootDir>/libs/shared/{domain,data-access,state}/**/*.spec.ts',
        '<rootDir>/{dev,test}/**/*.spec.ts',
      ],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/browser/'],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
      testMatch: [
        '<rootDir>/apps/*/src/**/*.spec.{ts,tsx}',
        '<rootDir>/libs/{app-shell,feature,shared/theme,shared/ui}/**/*.spec.{ts,tsx}',
        '<rootDir>/test/**/*.spec.tsx',
      ],
    },
  ],
};
