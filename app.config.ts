import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.wayfolk';
const BRAND_COLOR = '#0B7A6E';
const LINK_PATH_PREFIXES = ['/join/', '/claim/'];

const cameraPermission =
  'Wayfolk uses the camera when you take a photo or video to share, or scan a receipt.';
const microphonePermission =
  'Wayfolk uses the microphone for group calls and for the sound in your videos.';
const photosPermission =
  'Wayfolk uses the photos and videos you choose for chats, receipts and your profile.';
const savePhotosPermission = 'Wayfolk saves the photos and videos you choose to your library.';
const locationPermission =
  'Wayfolk uses your location to pick a meeting point, to send an SOS and, if you turn on sharing, to show you on your group’s map.';
const backgroundLocationPermission =
  'While sharing is on, Wayfolk keeps you on your group’s map even when your phone is locked. It stops when the event ends.';
const motionPermission = 'Wayfolk checks whether you are moving, to save battery while you share.';
const localNetworkPermission =
  'Wayfolk connects calls directly to people who are on the same Wi-Fi.';

/** What the server stores about a user, in the terms of Apple's privacy manifest. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'UserID',
  'DeviceID',
  'PreciseLocation',
  'EmailsOrTextMessages',
  'PhotosorVideos',
  'OtherFinancialInfo',
  'OtherUserContent',
];

// The server's invite links open the app. Both platforms verify such links over HTTPS only.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Wayfolk',
  slug: 'wayfolk',
  version,
  // Google's sign-in page redirects to the second scheme.
  scheme: ['wayfolk', APPLICATION_ID],
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    // Lets an urgent push break through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // `pod install` adds the required-reason APIs that the libraries declare.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
    infoPlist: {
      NSLocalNetworkUsageDescription: localNetworkPermission,
      // Keeps a call connected. The expo-location plugin adds `location`.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: APPLICATION_ID,
    // Auto Backup would copy cached chats, locations and the outbox to the user's cloud account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // A call uses headsets, and the service in modules/call-service.
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
      // expo-task-manager schedules persisted jobs.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    // Plugins add these, but the app draws no overlay and reads media only through the picker.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ],
  },
  plugins: [
    // Builds from Xcode 27 crash at launch without the UIScene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationPermission,
        locationAlwaysPermission: backgroundLocationPermission,
        locationAlwaysAndWhenInUsePermission: backgroundLocationPermission,
        motionUsagePermission: motionPermission,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    // Android would otherwise mirror the English screens on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    'expo-apple-authentication',
    'expo-web-browser',
    // The query cache takes up to 15 MB, and the outbox must always have room.
    ['./plugins/with-async-storage-size.ts', { sizeMb: 100 }],
  ],
};

export default config;
