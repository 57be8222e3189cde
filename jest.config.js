process.env.TZ = 'UTC';

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/$1' },
  modulePathIgnorePatterns: ['<rootDir>/apps/api/.venv', '/dist/'],
};

const nodeProject = {
  ...shared,
  testEnvironment: '<rootDir>/scripts/jest/timeZoneEnvironment.js',
  transform: { '\\.tsx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller: { platform: 'ios' } }] },
};

/** Screen tests (`*.test.tsx`) run once with each platform's preset. */
function buildPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins: _watchPlugins, ...presetOptions } = preset;
  return {
    ...presetOptions,
    ...shared,
    displayName: platform,
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...shared.moduleNameMapper,
      // The source, as Metro takes it: in the CommonJS build, worklets capture all of react-native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    },
    testMatch: ['<rootDir>/apps/mobile/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        { ...preset.transform['\\.[jt]sx?$'][1], presets: ['babel-preset-expo'] },
      ],
    },
    transformIgnorePatterns: [
      'node_modules/(?!(.*react-native|@?expo|@gorhom|@reduxjs|react-redux|immer|standard-navigation|gifted-charts-core))',
      'node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    setupFilesAfterEnv: ['<rootDir>/apps/mobile/test/setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...nodeProject, displayName: 'unit', testMatch: ['**/*.test.ts', '!**/*.api.test.ts'] },
    {
      ...nodeProject,
      displayName: 'sync',
      testMatch: ['**/*.api.test.ts'],
      globalSetup: '<rootDir>/scripts/jest/startApi.ts',
      globalTeardown: '<rootDir>/scripts/jest/stopApi.ts',
    },
    buildPlatformProject('ios'),
    buildPlatformProject('android'),
  ],
};
