const moduleNameMapper = {
  '^@/assets/(.*)$': '<rootDir>/assets/$1',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

function createTransform(platform) {
  const options = {
    presets: ['babel-preset-expo'],
    // Jest cannot evaluate import() without experimental VM modules.
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return { '\\.[jt]sx?$': ['babel-jest', options] };
}

function createNodeProject(timeZone, testMatch) {
  return {
    displayName: timeZone,
    testMatch,
    moduleNameMapper,
    testEnvironment: '<rootDir>/test/support/time-zone-environment.js',
    testEnvironmentOptions: { timeZone },
    setupFiles: ['<rootDir>/test/support/seed-properties.ts'],
    transform: createTransform('ios'),
    transformIgnorePatterns: ['/node_modules/(?!@kayahr)'],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/*.test.tsx'],
    moduleNameMapper,
    transform: createTransform(platform),
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/test/phone/mock-native-modules.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('America/New_York', ['<rootDir>/src/**/*.test.ts']),
    createNodeProject('Asia/Seoul', [
      '<rootDir>/src/**/{dates,events,games,stats,clock,calendar-file,text}.test.ts',
    ]),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
