const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'nativewind',
  'lucide-react-native',
  '@reduxjs',
  'immer',
  'react-redux',
  '@hookform',
];

const defineProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.jsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { configFile: require.resolve('./babel.config'), caller: { name: 'metro', bundler: 'metro', platform } },
    ],
    '\\.mjs$': ['babel-jest', { configFile: require.resolve('./babel.config') }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^libphonenumber-js/core/es6$': 'libphonenumber-js/core',
    '\\.css$': '<rootDir>/test/emptyModule.js',
  },
});

module.exports = { projects: [defineProject('ios'), defineProject('android')], testTimeout: 120_000, maxWorkers: 2 };
