import type { ExpoConfig } from 'expo/config';

import identifiers from './identifiers.json';
import packageJson from './package.json';

/** `background` in constants/colors.ts. */
const BACKGROUND_COLOR = '#0A0A0A';

const FONT_NAMES = [
  'Inter-Regular',
  'Inter-Medium',
  'Inter-SemiBold',
  'Inter-Bold',
  'BebasNeue-Regular',
];

/** The required-reason APIs that React Native and the Expo modules use. Thrice's Swift uses none. */
const REQUIRED_REASONS = {
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
};

const config: ExpoConfig = {
  name: 'Thrice',
  slug: 'thrice',
  version: packageJson.version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: identifiers.bundleIdentifier,
    appleTeamId: identifiers.appleTeamId,
    // apple-targets reads the extensions' build number here, and it must equal the app's.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
    deploymentTarget: '16.4',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    // The extensions in targets/ take the same entitlements.
    entitlements: {
      'com.apple.developer.family-controls': true,
      'com.apple.security.application-groups': [identifiers.appGroup],
    },
    infoPlist: { ThriceAppGroup: identifiers.appGroup },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  plugins: [
    ['expo-font', { fonts: FONT_NAMES.map((name) => `./assets/fonts/${name}.ttf`) }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    // Mods run in reverse order, so each local plugin precedes the one whose output it edits.
    './plugins/withoutPushEntitlement',
    'expo-notifications',
    ['./plugins/withSharedSwift', { appGroup: identifiers.appGroup }],
    '@bacons/apple-targets',
  ],
  experiments: { reactCompiler: true },
};

export default config;
