const { withAppDelegate, withMainApplication } = require('expo/config-plugins');
const replacing = require('./replacing');

/** From Metro's root, which is the repository's. */
const DEV_ENTRY = 'app/dev/index';

/** Debug builds ask Metro for the dev entry by name. Release builds embed `index.js`. */
module.exports = (config) => {
  config = withAppDelegate(config, replacing(/\.expo\/\.virtual-metro-entry/, DEV_ENTRY));
  return withMainApplication(
    config,
    replacing(/context = applicationContext,/, `$&\n      jsMainModulePath = "${DEV_ENTRY}",`),
  );
};
