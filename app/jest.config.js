const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  rootDir: '..',
  roots: ['<rootDir>/app/test/native'],
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: '<rootDir>/app/test/native/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|lucide-react-native|standard-navigation|d3-|internmap))',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '../e2e/jest-stage-start.cjs',
  globalTeardown: '../e2e/jest-stage-stop.cjs',
  testTimeout: 180_000,
};
