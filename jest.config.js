// A zone with daylight saving. Jest's workers inherit it from this process.
process.env.TZ = 'Europe/Kyiv';

const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

// These packages ship ES modules, JSX or Flow, so Babel must transform them.
const transformIgnorePatterns = [
  '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@rn-primitives|d3-|internmap))',
  '/node_modules/react-native-(reanimated|worklets)/plugin/',
  '/node_modules/@react-native/babel-preset/'
];

function createPlatformProject(platform) {
  const caller = {
    name: 'metro',
    bundler: 'jest',
    platform,
    supportsReactCompiler: true
  };

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/test/**/*.test.tsx',
      '<rootDir>/test/device/**/*.test.ts'
    ],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: {
      ...sourceAlias,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js'
    },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller }],
      '\\.mjs$': ['babel-jest', { caller }]
    },
    transformIgnorePatterns
  };
}

const logicProject = {
  displayName: 'logic',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/device/'],
  setupFiles: ['<rootDir>/test/support/seed-property-tests.ts'],
  moduleNameMapper: sourceAlias,
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    logicProject,
    createPlatformProject('ios'),
    createPlatformProject('android')
  ]
};
