import type { ExpoConfig } from 'expo/config';

const permissionTexts = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location places the delivery pin on your door. For drivers, it shows the customer where their order is.',
    NSPhotoLibraryUsageDescription: 'Choose a photo to send in a chat, or to show on the menu.',
  },
  ar: {
    NSLocationWhenInUseUsageDescription:
      'نستخدم موقعك لتحديد مكان التوصيل. وللمناديب، ليعرف العميل أين وصل طلبه.',
    NSPhotoLibraryUsageDescription: 'اختر صورة لإرسالها في المحادثة أو لعرضها في القائمة.',
  },
};

/** Without it, Android shows the app's own drawn map. */
const androidMapsKey = process.env.ANDROID_MAPS_KEY;

/** Without it, an iPhone offers no Apple Pay. */
const appleMerchantId = process.env.EXPO_PUBLIC_APPLE_MERCHANT_ID;

const config: ExpoConfig = {
  name: 'Burger',
  slug: 'burger-ordering',
  version: '1.0.0',
  scheme: 'burger',
  userInterfaceStyle: 'automatic',
  ios: {
    supportsTablet: true,
    // Set here because the payments library's own plugin would also turn on Google Pay for Android.
    entitlements: appleMerchantId ? { 'com.apple.developer.in-app-payments': [appleMerchantId] } : {},
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  locales: { en: { ios: permissionTexts.en }, ar: { ios: permissionTexts.ar } },
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
  plugins: [
    ['expo-localization', { supportsRTL: true, supportedLocales: ['ar', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        // A driver's location keeps going while their navigation app is in front.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#546D36' }],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
};

export default config;
