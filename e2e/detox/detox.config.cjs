const android = 'app/android/app/build/outputs/apk';

/** Debug builds, since a release build refuses the test server's plain HTTP. Paths are from the repository's root. */
module.exports = {
  testRunner: { args: { $0: 'jest', config: 'e2e/detox/jest.config.cjs' }, jest: { setupTimeout: 300_000 } },
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: 'app/ios/build/Build/Products/Debug-iphonesimulator/ErpSystem.app',
      build:
        'xcodebuild -workspace app/ios/ErpSystem.xcworkspace -scheme ErpSystem -configuration Debug -sdk iphonesimulator -derivedDataPath app/ios/build',
      start: 'npm run metro -w app',
    },
    android: {
      type: 'android.apk',
      binaryPath: `${android}/debug/app-debug.apk`,
      build: 'cd app/android && ./gradlew :app:assembleDebug :app:assembleAndroidTest -DtestBuildType=debug',
      start: 'npm run metro -w app',
      reversePorts: [8081],
    },
  },
  devices: {
    ios: { type: 'ios.simulator', device: { type: process.env.IOS_SIMULATOR ?? 'iPhone 17' } },
    android: { type: 'android.attached', device: { adbName: '.*' } },
  },
  configurations: { ios: { device: 'ios', app: 'ios' }, android: { device: 'android', app: 'android' } },
};
