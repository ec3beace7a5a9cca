import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';

const IDENTIFIER = 'app.rallybook';
/** Both stores want a higher one with every upload. */
const BUILD_NUMBER = 1;
const CHARCOAL = '#15171C';

/** A phone hands an app only HTTPS links, and only those of a host that vouches for it. */
const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
const linkHosts = serverUrl.startsWith('https://') ? [new URL(serverUrl).hostname] : [];

/** Android's AsyncStorage stops at 6 MB, which a few hundred matches would fill. */
const withRoomForMatches: ConfigPlugin = (base) =>
  withGradleProperties(base, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return gradle;
  });

const config: ExpoConfig = {
  name: 'Rallybook',
  slug: 'rallybook',
  scheme: 'rallybook',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    associatedDomains: linkHosts.length ? linkHosts.map((host) => `applinks:${host}`) : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: CHARCOAL,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, path: '/app/pass' },
    })),
    // Expo's template asks for these. Files here go through the system's picker and share sheet.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 128, backgroundColor: CHARCOAL },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-localization',
      { supportedLocales: ['de', 'en', 'es', 'fr', 'it', 'pl', 'pt', 'ru', 'tr'] },
    ],
  ],
  experiments: { baseUrl: '/app', reactCompiler: true },
};

export default withRoomForMatches(config);
