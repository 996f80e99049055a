import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';
import { z } from 'zod';

// Expo reads this file before anything is compiled, so it cannot import the theme. A test keeps them alike.
const colors = { page: '#FFFCF5', darkPage: '#0B0F16', green: '#546D36' };

const common = z.object({
  PHONE_BUILD: z.enum(['development', 'store'], 'must be development or store').default('development'),
  APP_NAME_EN: z.string().default('Burger'),
  APP_NAME_AR: z.string().default('برجر'),
  APP_BUILD_NUMBER: z
    .string()
    .regex(/^[1-9]\d{0,8}$/, 'must be a whole number from 1')
    .default('1'),
  ANDROID_MAPS_KEY: z.string().optional(),
  EXPO_PUBLIC_APPLE_MERCHANT_ID: z.string().startsWith('merchant.', 'must start with merchant.').optional(),
});

const appId = z
  .string('is not set')
  .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'must look like com.example.burger');

const address = (pattern: RegExp, fault: string): z.ZodString => z.string('is not set').regex(pattern, fault);

const developmentSettings = common.extend({
  APP_ID: appId.default('com.example.burger'),
  EXPO_PUBLIC_SERVER_URL: address(/^https?:\/\/[^/?#@\s]+\/?$/, 'must be an address with no path').optional(),
});

const storeSettings = common.extend({
  APP_ID: appId,
  EXPO_PUBLIC_SERVER_URL: address(/^https:\/\/[^/?#@\s]+\/?$/, 'must be an https:// address with no path'),
});

function readSettings(): z.output<typeof developmentSettings> {
  const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const { data, error } = (given.PHONE_BUILD === 'store' ? storeSettings : developmentSettings).safeParse(
    given,
  );
  if (data) return data;
  const faults = error.issues.map(({ path, message }) => `  ${path.join()} ${message}`);
  throw new Error(['Fix these settings (see docs/phone-builds.md):', ...faults].join('\n'));
}

// The app never asks for motion or the camera, but Apple refuses an upload whose libraries could without a text.
const permissionTexts = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location places the delivery pin on your door. For drivers, it shows the customer where their order is.',
    NSPhotoLibraryUsageDescription: 'Choose a photo to send in a chat, or to show on the menu.',
    NSCameraUsageDescription: 'This app does not use your camera.',
    NSMotionUsageDescription: 'This app does not read your motion activity.',
  },
  ar: {
    NSLocationWhenInUseUsageDescription:
      'نستخدم موقعك لتحديد مكان التوصيل. وللمناديب، ليعرف العميل أين وصل طلبه.',
    NSPhotoLibraryUsageDescription: 'اختر صورة لإرسالها في المحادثة أو لعرضها في القائمة.',
    NSCameraUsageDescription: 'هذا التطبيق لا يستخدم الكاميرا.',
    NSMotionUsageDescription: 'هذا التطبيق لا يقرأ نشاطك الحركي.',
  },
};

/** What is kept with a customer's account, in Apple's words. None of it is used for tracking. */
const collectedData = [
  'Name',
  'PhoneNumber',
  'PhysicalAddress',
  'PreciseLocation',
  'PurchaseHistory',
  'PaymentInfo',
  'PhotosorVideos',
  'CustomerSupport',
  'OtherUserContent',
  'UserID',
].map((kind) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
}));

const plugins: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-splash-screen',
    {
      image: './assets/splash.png',
      imageWidth: 160,
      backgroundColor: colors.page,
      dark: { backgroundColor: colors.darkPage },
    },
  ],
  // With `supportsRTL`, iOS would go back to the phone's own direction at each start, whatever language was chosen.
  ['expo-localization', { supportedLocales: ['ar', 'en'] }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: permissionTexts.en.NSMotionUsageDescription,
      // A driver's location keeps going while their navigation app is in front.
      isIosBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      isAndroidBackgroundLocationEnabled: false,
      androidForegroundServiceIcon: './assets/notification-icon.png',
    },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.green }],
  [
    'expo-image-picker',
    {
      photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
      cameraPermission: permissionTexts.en.NSCameraUsageDescription,
      microphonePermission: false,
    },
  ],
  ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
  // Keeps the token out of Android's backups, where it could not be decrypted again.
  ['expo-secure-store', { faceIDPermission: false }],
];

/** The task manager's plugin always adds background fetch, which the app never uses and Apple's review asks about. */
const withOnlyLocationInBackground = (config: ExpoConfig): ExpoConfig =>
  withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = ['location'];
    return plist;
  });

export default function appConfig(): ExpoConfig {
  const settings = readSettings();
  const { EXPO_PUBLIC_SERVER_URL: server, EXPO_PUBLIC_APPLE_MERCHANT_ID: merchantId } = settings;
  const forStore = settings.PHONE_BUILD === 'store';
  // With an id of its own, a build that skipped the store's checks cannot be uploaded in the real app's place.
  const id = forStore ? settings.APP_ID : `${settings.APP_ID}.dev`;
  const linkHosts = server?.startsWith('https:') ? [new URL(server).hostname] : [];
  const named = (name: string, texts: object): object => ({
    ios: { CFBundleDisplayName: name, ...texts },
    android: { app_name: name },
  });

  return withOnlyLocationInBackground({
    name: settings.APP_NAME_EN,
    slug: 'burger-ordering',
    version: '1.0.0',
    scheme: 'burger',
    icon: './assets/icon.png',
    primaryColor: colors.green,
    userInterfaceStyle: 'automatic',
    locales: {
      en: named(settings.APP_NAME_EN, permissionTexts.en),
      ar: named(settings.APP_NAME_AR, permissionTexts.ar),
    },
    ios: {
      bundleIdentifier: id,
      buildNumber: settings.APP_BUILD_NUMBER,
      supportsTablet: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      // Set here because the payments library's own plugin would also turn on Google Pay for Android.
      entitlements: merchantId ? { 'com.apple.developer.in-app-payments': [merchantId] } : {},
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !forStore },
      },
      config: { usesNonExemptEncryption: false },
      privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: collectedData },
    },
    android: {
      package: id,
      versionCode: Number(settings.APP_BUILD_NUMBER),
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: colors.green,
      },
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: { scheme: 'https', host, pathPrefix: '/group/' },
      })),
      // Expo's template and libraries ask for these. The system's photo picker needs no access to storage.
      blockedPermissions: [
        'CAMERA',
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
      ].map((name) => `android.permission.${name}`),
    },
    web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
    extra: { hasAndroidMapsKey: Boolean(settings.ANDROID_MAPS_KEY) },
    plugins: [...plugins, ['react-native-maps', { androidGoogleMapsApiKey: settings.ANDROID_MAPS_KEY }]],
  });
}
