// Lets Expo's config loader import another TypeScript file.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { APP_LINK_PATH_PREFIXES, APPLICATION_ID } from './constants/appLinks';

const BRAND_COLOR = '#6e56cf';

const CAMERA_PERMISSION_TEXTS = {
  en: 'Brindalo uses the camera only to scan an invitation’s QR code.',
  es: 'Brindalo solo usa la cámara para escanear el código QR de una invitación.',
};

/** Permissions that Expo's template or a library adds and the app never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

function getAppLinkHosts(): string[] {
  const linkOrigin = process.env.EXPO_PUBLIC_LINK_ORIGIN;
  if (!linkOrigin) return [];
  if (!URL.canParse(linkOrigin)) {
    throw new Error(`EXPO_PUBLIC_LINK_ORIGIN is not a URL: ${linkOrigin}`);
  }
  return [new URL(linkOrigin).hostname];
}

/** `assetsDirectory` is relative to the Expo project that uses the config. */
export function createExpoConfig(assetsDirectory: string): ExpoConfig {
  const appLinkHosts = getAppLinkHosts();
  const splashImage = `${assetsDirectory}/splash-icon.png`;

  return {
    name: 'Brindalo',
    slug: 'brindalo',
    version: '1.0.2',
    platforms: ['ios', 'android', 'web'],
    // Google sign-in redirects to `<application id>:/oauthredirect`.
    scheme: ['brindalo', APPLICATION_ID],
    userInterfaceStyle: 'automatic',
    icon: `${assetsDirectory}/icon.png`,
    locales: {
      en: { ios: { NSCameraUsageDescription: CAMERA_PERMISSION_TEXTS.en } },
      es: { ios: { NSCameraUsageDescription: CAMERA_PERMISSION_TEXTS.es } },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      intentFilters: appLinkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({
          scheme: 'https',
          host,
          pathPrefix,
        })),
      })),
    },
    web: {
      output: 'single',
      favicon: `${assetsDirectory}/favicon.png`,
      themeColor: BRAND_COLOR,
    },
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION_TEXTS.en,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      ['expo-localization', { supportedLocales: ['en', 'es'] }],
      [
        'expo-notifications',
        {
          icon: `${assetsDirectory}/notification-icon.png`,
          color: BRAND_COLOR,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: splashImage,
          imageWidth: 160,
          backgroundColor: '#ffffff',
          dark: { image: splashImage, backgroundColor: '#0b0b0f' },
        },
      ],
      'expo-web-browser',
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY },
      ],
    ],
  };
}

export default createExpoConfig('./assets');
