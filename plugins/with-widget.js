const fs = require('node:fs');
const path = require('node:path');

const { withPlugins, withXcodeProject } = require('expo/config-plugins');

// @bittingz/expo-widgets throws unless the Podfile contains this line, which Expo's template lacks.
const PODFILE_ANCHOR = '# resource_bundle_target.build_configurations.each do |config|\n';

function getWidgetOptions(config) {
  return {
    android: {
      src: './widgets/android',
      widgets: [{ name: 'RemindersWidgetProvider', resourceName: '@xml/reminders_widget_info' }],
    },
    ios: {
      src: './widgets/ios',
      // The value is written to project.pbxproj unquoted.
      devTeamId: config.ios.appleTeamId ?? '""',
      // Xcode switches this entitlement to production when it exports an archive.
      mode: 'development',
      deploymentTarget: '16.4',
      xcode: {
        // The library's defaults describe a debug build that is installed apart from the app.
        configOverrides: {
          ALWAYS_EMBED_SWIFT_STANDARD_LIBRARIES: 'NO',
          INFOPLIST_KEY_CFBundleDisplayName: config.name,
          SKIP_INSTALL: 'YES',
          SWIFT_VERSION: '5.0',
          TARGETED_DEVICE_FAMILY: '1',
        },
      },
    },
  };
}

function withPodfileAction(config, action) {
  // The library edits the Podfile from an Xcode project mod, so only such a mod can run around it.
  return withXcodeProject(config, (modConfig) => {
    action(path.join(modConfig.modRequest.platformProjectRoot, 'Podfile'));
    return modConfig;
  });
}

/** Adds the widget, without the library's Podfile edits: a SwiftUI-only extension needs no pods. */
module.exports = function withWidget(config) {
  let originalPodfile;

  function addPodfileAnchor(podfilePath) {
    originalPodfile = fs.readFileSync(podfilePath, 'utf8');
    fs.appendFileSync(podfilePath, PODFILE_ANCHOR);
  }

  function restorePodfile(podfilePath) {
    fs.writeFileSync(podfilePath, originalPodfile);
  }

  // Mods of one type run in the reverse order of their registration.
  return withPlugins(config, [
    [withPodfileAction, restorePodfile],
    ['@bittingz/expo-widgets', getWidgetOptions(config)],
    [withPodfileAction, addPodfileAnchor],
  ]);
};
