const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.build', '<rootDir>/dist', '<rootDir>/functions/lib'],
};

const ES_MODULES = '@exodus/bytes|@nodable/entities|encoding-sniffer';
const UNCOMPILED = `(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@?firebase|${ES_MODULES}`;

const phone = (platform, testMatch) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {
    // jest-expo's own setting, with the React Compiler that the app is built with.
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED})`, '@react-native/babel-preset'],
  testMatch,
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  projects: [
    {
      ...shared,
      displayName: 'core',
      transformIgnorePatterns: [`node_modules/(?!${ES_MODULES})`],
      testMatch: ['<rootDir>/{core,dev,functions,theme}/**/*.test.ts'],
    },
    phone('ios', ['<rootDir>/{app,components,store,services}/**/*.test.{ts,tsx}']),
    phone('android', ['<rootDir>/{app,components}/**/*.test.tsx']),
  ],
};
