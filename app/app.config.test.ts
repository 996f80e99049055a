import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { brand, palettes } from '../packages/theme/src/tokens';
import appConfig from './app.config';

const store = {
  PHONE_BUILD: 'store',
  APP_ID: 'sa.olaya.burger',
  APP_NAME_EN: 'Olaya Burger',
  APP_NAME_AR: 'برجر العليا',
  APP_BUILD_NUMBER: '12',
  ANDROID_MAPS_KEY: 'maps-key',
  EXPO_PUBLIC_SERVER_URL: 'https://order.example/',
  EXPO_PUBLIC_APPLE_MERCHANT_ID: 'merchant.sa.olaya',
};

function configWith(settings) {
  jest.replaceProperty(process, 'env', settings);
  return appConfig();
}

afterEach(() => jest.restoreAllMocks());

describe('the native files of a store build', () => {
  let config, ios, android;
  const resource = (items, name) => items.find(({ $ }) => $.name === name)?._;

  beforeAll(() => {
    const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    const env = { ...process.env, ...store, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
    config = JSON.parse(execFileSync(process.execPath, command, { cwd: __dirname, env, encoding: 'utf8' }));
    ({ ios, android } = config._internal.modResults);
  });

  test('carry the name in both languages, the id and the build number', () => {
    expect(ios.infoPlist).toMatchObject({ CFBundleDisplayName: 'Olaya Burger', CFBundleVersion: '12' });
    expect(resource(android.strings.resources.string, 'app_name')).toBe('Olaya Burger');
    expect(config).toMatchObject({
      locales: { ar: { ios: { CFBundleDisplayName: 'برجر العليا' }, android: { app_name: 'برجر العليا' } } },
      ios: { bundleIdentifier: 'sa.olaya.burger' },
      android: { package: 'sa.olaya.burger', versionCode: 12 },
    });
  });

  test("have an icon, and a splash in the theme's colours", () => {
    const pictures = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);
    expect(pictures).toEqual(expect.arrayContaining(['./assets/icon.png', './assets/splash.png']));
    expect(pictures.filter((file) => !existsSync(path.join(__dirname, file)))).toEqual([]);
    expect(JSON.stringify(ios.splashScreenStoryboard)).toContain('SplashScreenLogo');
    expect(resource(android.colors.resources.color, 'iconBackground')).toBe(brand.deepGreen);
    expect(resource(android.colors.resources.color, 'splashscreen_background')).toBe(palettes.light.page);
    expect(resource(android.colorsNight.resources.color, 'splashscreen_background')).toBe(palettes.dark.page);
  });

  test("open the app's own links and the server's invitations", () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('burger');
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:order.example']);
    const [, own, invitations] = android.manifest.manifest.application[0].activity[0]['intent-filter'];
    expect(own.data).toEqual([{ $: { 'android:scheme': 'burger' } }]);
    expect(invitations).toMatchObject({
      $: { 'android:autoVerify': 'true' },
      data: [
        {
          $: { 'android:scheme': 'https', 'android:host': 'order.example', 'android:pathPrefix': '/group/' },
        },
      ],
    });
  });

  test("hold Apple Pay's merchant id and Android's maps key", () => {
    expect(ios.entitlements['com.apple.developer.in-app-payments']).toEqual(['merchant.sa.olaya']);
    expect(android.manifest.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
    expect(config.extra.hasAndroidMapsKey).toBe(true);
  });

  test("explain each permission that an iPhone's libraries could ask for, in both languages", () => {
    const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(asked.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of asked) {
      expect(config.locales.en.ios[key]).toBe(ios.infoPlist[key]);
      expect(config.locales.ar.ios[key]).toMatch(/^[^a-z]+$/i);
    }
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
    expect(Object.values(ios.infoPlist.NSAppTransportSecurity)).toEqual([false, false]);
  });

  test('ask Android for no microphone, camera, storage or background location', () => {
    const permissions = (node) =>
      android.manifest.manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] === node)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
        .sort();
    expect(permissions(undefined)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
    expect(permissions('remove')).toEqual([
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('leave the direction to the language chosen in the app', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(['ar', 'en']);
    expect(android.manifest.manifest.application[0].$['android:supportsRtl']).toBe('true');
    expect(JSON.stringify([ios.infoPlist, android.strings])).not.toMatch(
      /ExpoLocalization_(supports|forces)RTL/,
    );
  });
});

test('a store build names every missing setting at once', () => {
  expect(() => configWith({ PHONE_BUILD: 'store', EXPO_PUBLIC_SERVER_URL: '' })).toThrow(
    /APP_ID is not set\s+EXPO_PUBLIC_SERVER_URL is not set$/,
  );
});

test.each([
  ['EXPO_PUBLIC_SERVER_URL', 'http://order.example'],
  ['EXPO_PUBLIC_SERVER_URL', 'https://order.example/api'],
  ['EXPO_PUBLIC_APPLE_MERCHANT_ID', 'sa.olaya'],
  ['APP_ID', 'sa.olaya-burger'],
  ['APP_BUILD_NUMBER', '1.2'],
  ['PHONE_BUILD', 'production'],
])('a store build refuses %s=%s', (name, value) => {
  expect(() => configWith({ ...store, [name]: value })).toThrow(`${name} must`);
});

test('a development build needs no setting, may use http, and installs beside the real app', () => {
  expect(configWith({}).android.package).toBe('com.example.burger.dev');
  expect(configWith({ EXPO_PUBLIC_SERVER_URL: 'http://192.168.1.20:3000' })).toMatchObject({
    ios: { associatedDomains: [] },
    android: { intentFilters: [] },
  });
});
