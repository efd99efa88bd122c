import { snakeCase } from 'es-toolkit';

import { type Colors, darkColors, lightColors } from '@/constants/colors';

export interface FileExpectation {
  /** Relative to the project's root after the prebuild. */
  path: string;
  includes?: string[];
  excludes?: string[];
}

const APP_GROUP = 'group.app.hayloft.expowidgets';
const ANDROID_MAIN = 'android/app/src/main';
const IOS_WIDGET = 'ios/HayloftWidgetExtension';
const WIDGET_COLOR_TOKENS = [
  'surface',
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'warning',
  'error',
] as const;

function listAndroidColors(colors: Colors): string[] {
  return WIDGET_COLOR_TOKENS.map((token) => `"widget_${snakeCase(token)}">${colors[token]}<`);
}

function listSwiftColors(colors: Colors): string[] {
  return WIDGET_COLOR_TOKENS.map((token) => ` ${token}: Color(hex: 0x${colors[token].slice(1)})`);
}

const ANDROID_EXPECTATIONS: FileExpectation[] = [
  {
    path: `${ANDROID_MAIN}/AndroidManifest.xml`,
    includes: [
      '<receiver android:name=".RemindersWidgetProvider"',
      'android:resource="@xml/reminders_widget_info"',
      'android:resource="@drawable/notification_icon"',
      '<data android:scheme="hayloft"/>',
      '"android.permission.SCHEDULE_EXACT_ALARM"/>',
      '"android.permission.RECORD_AUDIO" tools:node="remove"',
      '"android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"',
    ],
  },
  {
    path: `${ANDROID_MAIN}/res/values/strings.xml`,
    includes: ['"ExpoLocalization_supportsRTL" translatable="false">false<'],
  },
  { path: 'android/gradle.properties', includes: ['AsyncStorage_db_size_in_MB='] },
  {
    path: `${ANDROID_MAIN}/java/app/hayloft/RemindersWidgetProvider.kt`,
    includes: ['package app.hayloft\n'],
  },
  { path: `${ANDROID_MAIN}/java/app/hayloft/Module.kt`, excludes: ['class ExpoWidgetsModule'] },
  { path: `${ANDROID_MAIN}/res/xml/reminders_widget_info.xml` },
  { path: `${ANDROID_MAIN}/res/mipmap-anydpi-v26/shortcut_urgent.xml` },
  {
    path: `${ANDROID_MAIN}/res/values/widget_colors.xml`,
    includes: listAndroidColors(lightColors),
  },
  {
    path: `${ANDROID_MAIN}/res/values-night/widget_colors.xml`,
    includes: listAndroidColors(darkColors),
  },
];

const IOS_EXPECTATIONS: FileExpectation[] = [
  {
    path: 'ios/Hayloft/Info.plist',
    includes: [
      '<string>hayloft</string>',
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'com.expo.modules.backgroundtask.processing',
    ],
    excludes: ['NSMicrophoneUsageDescription', 'NSFaceIDUsageDescription'],
  },
  {
    path: 'ios/Hayloft/Hayloft.entitlements',
    includes: [APP_GROUP, 'usernotifications.time-sensitive'],
  },
  {
    path: 'ios/Hayloft.xcodeproj/project.pbxproj',
    includes: [
      'HayloftWidgetExtension.appex in Embed Foundation Extensions',
      'RemindersWidget.swift in Sources',
    ],
    excludes: ['DEVELOPMENT_TEAM = undefined', 'SKIP_INSTALL = NO'],
  },
  { path: 'ios/Podfile', excludes: ['HayloftWidgetExtension', 'resource_bundle_target'] },
  {
    path: `${IOS_WIDGET}/Info.plist`,
    includes: ['com.apple.widgetkit-extension'],
    excludes: ['CFBundleVersion'],
  },
  { path: `${IOS_WIDGET}/HayloftWidgetExtension.entitlements`, includes: [APP_GROUP] },
  { path: `${IOS_WIDGET}/RemindersProvider.swift`, includes: [APP_GROUP] },
  {
    path: `${IOS_WIDGET}/Palette.swift`,
    includes: [lightColors, darkColors].flatMap(listSwiftColors),
  },
  { path: 'widgets/ios/Module.swift', includes: [APP_GROUP] },
];

export const FILE_EXPECTATIONS = [...ANDROID_EXPECTATIONS, ...IOS_EXPECTATIONS];

export const EXPECTED_NATIVE_MODULES = {
  android: ['ExpoWidgetsModule', 'ExactAlarmsModule', 'HomeScreenModule'],
  apple: ['ExpoWidgetsModule'],
};
