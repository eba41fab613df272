import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import locales from './plugins/nativeLocales.json';

const APPLICATION_ID = 'app.sonaneko';
const IMAGE_DIRECTORY = './assets/images';
const PRIMARY_COLOR = '#0077B6';
const BACKGROUND_COLORS = { light: '#F5F9FC', dark: '#121212' };

/** Libraries declare these permissions; the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from the ShortcutBadger dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function readVariant(): 'release' | 'development' {
  const variant = process.env.APP_VARIANT || 'release';
  if (variant === 'release' || variant === 'development') return variant;
  throw new Error(
    `APP_VARIANT is "${variant}"; expected "release" or "development"`
  );
}

/** Maps 1.2.3 to 10203; minor and patch must stay below 100. */
function getBuildNumber(version: string): number {
  return version.split('.').reduce((sum, part) => sum * 100 + Number(part), 0);
}

const isDevelopment = readVariant() === 'development';
const applicationId = isDevelopment ? `${APPLICATION_ID}.dev` : APPLICATION_ID;
const buildNumber = getBuildNumber(packageJson.version);
const usageDescriptions = locales.en.ios;

const config: ExpoConfig = {
  name: 'Sonaneko',
  slug: 'sonaneko',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  primaryColor: PRIMARY_COLOR,
  // Prebuild writes these strings unescaped: they must not contain `"`.
  locales,
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${IMAGE_DIRECTORY}/adaptive-icon-monochrome.png`,
      backgroundColor: PRIMARY_COLOR,
    },
    // A block also applies to debug builds, which need INTERNET to reach Metro.
    blockedPermissions: isDevelopment
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'],
  },
  plugins: [
    './plugins/withoutPushEntitlement',
    [
      'expo-notifications',
      {
        icon: `${IMAGE_DIRECTORY}/notification-icon.png`,
        color: PRIMARY_COLOR,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: usageDescriptions.NSMicrophoneUsageDescription,
        // The alarm keeps sounding while the phone is locked.
        enableBackgroundPlayback: true,
        enableBackgroundRecording: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: usageDescriptions.NSCameraUsageDescription,
        // `false` can delete the description that expo-audio needs to record.
        microphonePermission: usageDescriptions.NSMicrophoneUsageDescription,
        // Omits ML Kit; on Android it needs `buildFromSource` in package.json.
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          usageDescriptions.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The module links Core Motion, so the App Store requires a description.
        motionUsagePermission: usageDescriptions.NSMotionUsageDescription,
      },
    ],
    [
      'expo-localization',
      {
        supportedLocales: Object.keys(locales),
        // Nothing subscribes to locale changes, so the activity must restart.
        allowDynamicLocaleChangesAndroid: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${IMAGE_DIRECTORY}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: {
          image: `${IMAGE_DIRECTORY}/splash-icon.png`,
          backgroundColor: BACKGROUND_COLORS.dark,
        },
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
  ],
};

export default config;
