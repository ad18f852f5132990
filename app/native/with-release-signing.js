const { withAppBuildGradle } = require('expo/config-plugins');
const replacing = require('./replacing');

const RELEASE_KEY = `signingConfigs {
        release {
            if (findProperty('ERP_KEYSTORE')) {
                storeFile file(findProperty('ERP_KEYSTORE'))
                storePassword findProperty('ERP_KEYSTORE_PASSWORD')
                keyAlias findProperty('ERP_KEY_ALIAS')
                keyPassword findProperty('ERP_KEY_PASSWORD')
            }
        }`;

/** The template signs releases with the public debug key. Without a key of your own they now stay unsigned. */
module.exports = (config) => {
  const signing = "$1signingConfig findProperty('ERP_KEYSTORE') ? signingConfigs.release : null";
  config = withAppBuildGradle(
    config,
    replacing(/(release \{\s*)(?:\/\/.*\s*)*signingConfig signingConfigs\.debug/, signing),
  );
  return withAppBuildGradle(config, replacing(/signingConfigs \{/, RELEASE_KEY));
};
