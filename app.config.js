// The phone builds. docs/phones.md explains each variable.
import { existsSync } from 'node:fs';
import {
  CodeGenerator,
  withAppDelegate,
  withGradleProperties,
  withMainActivity,
} from 'expo/config-plugins.js';
import manifest from './package.json' with { type: 'json' };

const {
  SERVER_URL,
  APP_ID = 'org.example.owm',
  APP_NAME = 'Office Workflow',
  EAS_PROJECT_ID,
  EAS_BUILD_PROFILE,
  GOOGLE_SERVICES_JSON = './google-services.json',
  GOOGLE_SERVICES_PLIST = './GoogleService-Info.plist',
} = process.env;

const NAVY = '#12264A';
const ANDROID_STORAGE_MB = 64;

const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your position is read once, when you check in, to confirm that you are at the address.',
    NSCameraUsageDescription: 'The camera takes the photos that you add to a case or a visit.',
    NSPhotoLibraryUsageDescription: 'The photos that you choose are added to a case or a visit.',
    // App Store Connect refuses a binary without it, since expo-location links Core Motion.
    NSMotionUsageDescription:
      'The app never reads your motion. Its location library includes this feature, which is not used.',
  },
  fr: {
    NSLocationWhenInUseUsageDescription:
      'Votre position est relevée une seule fois, lors du pointage, pour confirmer que vous êtes à l’adresse.',
    NSCameraUsageDescription:
      'L’appareil photo prend les photos que vous ajoutez à un dossier ou à une visite.',
    NSPhotoLibraryUsageDescription:
      'Les photos que vous choisissez sont ajoutées à un dossier ou à une visite.',
    NSMotionUsageDescription:
      'L’application ne lit jamais vos mouvements. Sa bibliothèque de localisation inclut cette fonction, qui n’est pas utilisée.',
  },
};

if (SERVER_URL && !/^https?:\/\/[^/?#\s]+\/?$/.test(SERVER_URL)) {
  throw new Error('SERVER_URL: give an address such as https://office.example, without a path.');
}
const server = SERVER_URL ? new URL(SERVER_URL) : undefined;
const isHttps = server?.protocol === 'https:';
// The app refuses it too, but only after the build has been paid for and installed.
if (EAS_BUILD_PROFILE && EAS_BUILD_PROFILE !== 'development' && !isHttps) {
  throw new Error(`SERVER_URL: a ${EAS_BUILD_PROFILE} build needs the server's https address.`);
}

const firebase = {
  android: existsSync(GOOGLE_SERVICES_JSON) ? GOOGLE_SERVICES_JSON : undefined,
  ios: existsSync(GOOGLE_SERVICES_PLIST) ? GOOGLE_SERVICES_PLIST : undefined,
};
const hasFirebase = Boolean(firebase.android || firebase.ios);

/** The outbox and the offline records outgrow Android's default of 6 MB. */
const withRoomForOfflineWork = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = gradle.modResults.filter((line) => line.key !== key);
    gradle.modResults.push({ type: 'property', key, value: String(ANDROID_STORAGE_MB) });
    return gradle;
  });

const EXCLUDE_DOCUMENTS = `\
    var documentsFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documentsFolder.setResourceValues(notBackedUp)`;

/** iCloud would take the photos that the app keeps, and expo-file-system has no call to stop it. */
const withoutICloudBackup = (config) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-documents-from-backup',
      src: delegate.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegate;
  });

const DROP_REPLAYED_LINK = `\
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) intent.data = null`;

const KEEP_NEW_LINK = `\
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

/**
 * Android brings a killed app back with the link that first started it, and hands over a new link
 * before React Native listens. Left alone, the app would follow the old link and miss the new one.
 */
const withOnlyNewLinks = (config) =>
  withMainActivity(config, (activity) => {
    for (const addition of [
      { tag: 'drop-replayed-link', newSrc: DROP_REPLAYED_LINK, anchor: /fun onCreate\(/ },
      { tag: 'keep-new-link', newSrc: KEEP_NEW_LINK, anchor: /^class MainActivity\b/ },
    ]) {
      activity.modResults.contents = CodeGenerator.mergeContents({
        ...addition,
        src: activity.modResults.contents,
        offset: 1,
        comment: '//',
      }).contents;
    }
    return activity;
  });

export default {
  name: APP_NAME,
  slug: manifest.name,
  version: manifest.version,
  scheme: 'owm',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, fr: { ios: PERMISSION_TEXTS.fr } },
  extra: { serverUrl: server?.origin, eas: { projectId: EAS_PROJECT_ID } },
  web: { bundler: 'metro', output: 'single' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: firebase.ios,
    associatedDomains: isHttps ? [`applinks:${server.host}`] : undefined,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: firebase.android,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NAVY,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    // Only the mail's link: an export's link must stay with the browser.
    intentFilters: isHttps
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: server.hostname, path: '/sign-in' }],
          },
        ]
      : [],
  },
  plugins: [
    withRoomForOfflineWork,
    withoutICloudBackup,
    withOnlyNewLinks,
    // Firebase's packages are in every build, and need both.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic', enableSceneSupport: true } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: PERMISSION_TEXTS.en.NSMotionUsageDescription,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    // Its backup rules also keep the records out of Android's transfer to a new phone.
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NAVY }],
    // No colour or default channel: Firebase's manifest declares both, and the merge would fail.
    ['expo-notifications', { icon: './assets/notification.png' }],
    // iOS's `processing` mode. Prebuild adds `fetch` by itself, for expo-task-manager.
    'expo-background-task',
    ...(hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/messaging'] : []),
  ],
};
