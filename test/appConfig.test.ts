import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { PALETTES } from '@/constants/colors';
import { I18N_INSTANCES } from '@/content/i18n';
import { LANGUAGES } from '@/domain/tables';
import packageJson from '@/package.json';

const INTERNET = 'android.permission.INTERNET';
const PNG_WIDTH_OFFSET = 16;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPES = { rgb: 2, rgba: 6 };

function runIntrospection(variant) {
  return spawnSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        APP_VARIANT: variant,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    }
  );
}

function introspectConfig(variant) {
  const { status, stdout, stderr } = runIntrospection(variant);
  if (status !== 0)
    throw new Error(`expo config exited with status ${status}: ${stderr}`);
  const config = JSON.parse(stdout);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const listPermissions = isRemoved =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name']);
  return {
    config,
    android,
    ios,
    application: manifest.application[0],
    requestedPermissions: listPermissions(false),
    removedPermissions: listPermissions(true),
  };
}

// The dev launcher's build phase deletes its local network key from Release builds.
const getUsageKeys = strings =>
  Object.keys(strings)
    .filter(key => key.endsWith('UsageDescription'))
    .filter(key => key !== 'NSLocalNetworkUsageDescription')
    .sort();

const getPluginOptions = ({ plugins }, name) =>
  plugins.find(plugin => plugin[0] === name)[1];

let release;
let development;

beforeAll(() => {
  release = introspectConfig(undefined);
  development = introspectConfig('development');
});

describe('without APP_VARIANT', () => {
  it('removes INTERNET, external storage and overlays from the merged manifest', () => {
    expect(release.removedPermissions).toEqual(
      expect.arrayContaining([
        INTERNET,
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ])
    );
  });

  it('requests only the Android permissions that the app uses', () => {
    expect([...release.requestedPermissions].sort()).toEqual(
      [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'CAMERA',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
        'MODIFY_AUDIO_SETTINGS',
        'RECORD_AUDIO',
        'VIBRATE',
      ].map(name => `android.permission.${name}`)
    );
  });

  it.each(['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'])(
    'keeps %s, which expo-notifications declares',
    name => {
      expect(release.removedPermissions).not.toContain(
        `android.permission.${name}`
      );
    }
  );

  it('disables Android backup', () => {
    expect(release.application.$['android:allowBackup']).toBe('false');
  });

  it('restarts the Android activity after a locale change', () => {
    const [{ $: attributes }] = release.application.activity;

    expect(attributes['android:configChanges']).toContain('uiMode');
    expect(attributes['android:configChanges']).not.toContain('locale');
  });

  it('has no push or iCloud entitlement', () => {
    expect(release.ios.entitlements).toEqual({});
  });

  it('runs only audio playback in the background', () => {
    expect(release.ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
    expect(
      release.application.service.map(
        ({ $ }) => $['android:foregroundServiceType']
      )
    ).toEqual(['mediaPlayback']);
  });

  it('declares only the expected iOS usage descriptions', () => {
    expect(getUsageKeys(release.ios.infoPlist)).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it("replaces every plugin's default description with the English text", () => {
    expect(release.ios.infoPlist).toMatchObject(release.config.locales.en.ios);
  });

  it('builds the camera module without the barcode scanner', () => {
    const key = 'expo.camera.barcode-scanner-enabled';

    expect(release.ios.podfileProperties[key]).toBe('false');
    expect(release.android.gradleProperties).toContainEqual({
      type: 'property',
      key,
      value: 'false',
    });
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain(
      'expo-camera'
    );
  });

  it('has no development launcher URL scheme', () => {
    expect(
      JSON.stringify([release.application, release.ios.infoPlist])
    ).not.toContain('exp+sonaneko');
  });

  it('takes its version from package.json', () => {
    expect(release.ios.infoPlist.CFBundleShortVersionString).toBe(
      packageJson.version
    );
  });
});

describe('with APP_VARIANT=development', () => {
  it('adds only INTERNET', () => {
    expect([...development.requestedPermissions].sort()).toEqual(
      [...release.requestedPermissions, INTERNET].sort()
    );
  });

  it('installs beside the release build', () => {
    expect(development.config.android.package).toBe('app.sonaneko.dev');
    expect(development.config.ios.bundleIdentifier).toBe('app.sonaneko.dev');
  });

  it('has no entitlement either', () => {
    expect(development.ios.entitlements).toEqual({});
  });
});

it('rejects an unknown APP_VARIANT', () => {
  const { status, stderr } = runIntrospection('dev');

  expect(status).not.toBe(0);
  expect(stderr).toContain('APP_VARIANT is "dev"');
});

describe.each(LANGUAGES)('locale %s', language => {
  it('names the app as its screens do', () => {
    const { ios, android } = release.config.locales[language];
    const appName = I18N_INSTANCES[language].t('common.appName');

    expect([ios.CFBundleDisplayName, android.app_name]).toEqual([
      appName,
      appName,
    ]);
  });

  it('translates every usage description', () => {
    expect(getUsageKeys(release.config.locales[language].ios)).toEqual(
      getUsageKeys(release.ios.infoPlist)
    );
  });

  it('has no character that InfoPlist.strings would need escaped', () => {
    const texts = Object.values(release.config.locales[language].ios);

    expect(texts.join('')).not.toMatch(/["\\]/);
  });
});

describe('images', () => {
  it.each([
    ['icon', 1024, 'rgb', config => config.icon],
    [
      'adaptive icon',
      1024,
      'rgba',
      config => config.android.adaptiveIcon.foregroundImage,
    ],
    [
      'monochrome icon',
      1024,
      'rgba',
      config => config.android.adaptiveIcon.monochromeImage,
    ],
    [
      'notification icon',
      96,
      'rgba',
      config => getPluginOptions(config, 'expo-notifications').icon,
    ],
    [
      'splash',
      1024,
      'rgba',
      config => getPluginOptions(config, 'expo-splash-screen').image,
    ],
  ])('the %s is a %i px %s PNG', (_name, sizePx, colorType, getPath) => {
    const png = readFileSync(getPath(release.config));

    expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(sizePx);
    expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPES[colorType]);
  });

  it("sit on the theme's colours", () => {
    expect(release.config.android.adaptiveIcon.backgroundColor).toBe(
      PALETTES.light.primary
    );
    expect(
      getPluginOptions(release.config, 'expo-splash-screen')
    ).toMatchObject({
      backgroundColor: PALETTES.light.background,
      dark: { backgroundColor: PALETTES.dark.background },
    });
  });
});
