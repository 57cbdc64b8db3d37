const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    '\\.mp3$': 'jest-expo/src/preset/assetFileTransformer.js',
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform: 'ios', supportsReactCompiler: true },
      },
    ],
  },
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'domain',
      testMatch: ['<rootDir>/test/{domain,assets,locales}/**/*.test.ts'],
      setupFiles: [
        '<rootDir>/test/support/hermesIntl.ts',
        '<rootDir>/test/support/seedProperties.ts',
      ],
    },
    {
      ...shared,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/{app,screens,components,hooks,services}/**/*.test.{ts,tsx}'],
      setupFiles: ['<rootDir>/test/support/hermesIntl.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/appSetup.ts'],
      clearMocks: true,
    },
    {
      ...shared,
      displayName: 'tools',
      testMatch: ['<rootDir>/test/scripts/**/*.test.ts'],
    },
  ],
};
