const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { withAppBuildGradle, withDangerousMod, withProjectBuildGradle } = require('expo/config-plugins');
const replacing = require('./replacing');

const { version } = require('detox/package.json');

const RUNNER = `$&
        testBuildType System.getProperty('testBuildType', 'debug')
        testInstrumentationRunner 'androidx.test.runner.AndroidJUnitRunner'`;

const testClass = (packageName) => `package ${packageName};

import androidx.test.ext.junit.runners.AndroidJUnit4;
import androidx.test.rule.ActivityTestRule;
import com.wix.detox.Detox;
import org.junit.Rule;
import org.junit.Test;
import org.junit.runner.RunWith;

@RunWith(AndroidJUnit4.class)
public class DetoxTest {
    @Rule
    public ActivityTestRule<MainActivity> activity = new ActivityTestRule<>(MainActivity.class, false, false);

    @Test
    public void runScenarios() {
        Detox.runTests(activity);
    }
}
`;

function writeTestClass(config) {
  const folder = join(
    config.modRequest.platformProjectRoot,
    'app/src/androidTest/java',
    ...config.android.package.split('.'),
  );
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'DetoxTest.java'), testClass(config.android.package));
  return config;
}

/** Detox drives Android through a test package of its own. iOS needs no wiring. */
module.exports = (config) => {
  config = withProjectBuildGradle(
    config,
    replacing(
      /allprojects \{\s*repositories \{/,
      '$&\n    maven { url "$$rootDir/../../node_modules/detox/Detox-android" }',
    ),
  );
  config = withAppBuildGradle(config, replacing(/defaultConfig \{/, RUNNER));
  config = withAppBuildGradle(
    config,
    replacing(/^dependencies \{/m, `$&\n    androidTestImplementation("com.wix:detox:${version}")`),
  );
  return withDangerousMod(config, ['android', writeTestClass]);
};
