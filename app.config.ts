import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withGradleProperties,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { version } from './package.json';

const IDENTIFIER = 'app.rallybook';
/** Both stores want a higher one with every upload. */
const BUILD_NUMBER = 3;
const CHARCOAL = '#15171C';

/** A phone hands an app only HTTPS links, and only those of a host that vouches for it. */
const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
const linkHosts = serverUrl.startsWith('https://') ? [new URL(serverUrl).hostname] : [];

const privacyPolicyUrl = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;
if (privacyPolicyUrl && !/^https?:\/\/\S+$/.test(privacyPolicyUrl))
  throw new Error(`EXPO_PUBLIC_PRIVACY_POLICY_URL must be an http(s) URL: "${privacyPolicyUrl}"`);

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

const ON_CREATE = '  override fun onCreate(savedInstanceState: Bundle?) {\n';

const ON_CREATE_WITH_INTENT_CHECK = `\
  // A link that restarts a killed process arrives here, before JavaScript reads the intent.
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

${ON_CREATE}\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) intent.data = null
`;

/**
 * Android redelivers a task's first intent when it reopens the task from Recents or recreates the
 * activity. React Native would report its link, such as an old court pass, as the initial URL again.
 */
const withoutRedeliveredLinks: ConfigPlugin = (base) =>
  withMainActivity(base, (activity) => {
    const source = activity.modResults.contents;
    if (source.includes(ON_CREATE_WITH_INTENT_CHECK)) return activity;
    if (!source.includes(ON_CREATE)) throw new Error(`MainActivity.kt lacks "${ON_CREATE.trim()}"`);
    activity.modResults.contents = source.replace(ON_CREATE, ON_CREATE_WITH_INTENT_CHECK);
    return activity;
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
    blockedPermissions: [
      // Expo's template asks for these. Files here go through the system's picker and share sheet.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // expo-secure-store depends on androidx.biometric. No secret here requires authentication.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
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

export default withoutRedeliveredLinks(withRoomForMatches(config));
