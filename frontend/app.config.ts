import type { ExpoConfig } from "expo/config";

// Node loads this file without a bundler, so it cannot import the theme: this is `colors.screen.bottom`.
const BACKGROUND = "#151318";
const SEAL = "./assets/seal.png";
const APP_ID = process.env.APP_ID || "app.daterecord.couple";

const androidPermissions = (...names: string[]): string[] =>
  names.map((name) => `android.permission.${name}`);

/** iOS allows plain HTTP to local addresses only, so a development server elsewhere is named. */
function transportSecurity(server = ""): object {
  const plainHost = /^http:\/\//i.test(server) && new URL(server).hostname;
  return {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
    ...(plainHost && {
      NSExceptionDomains: { [plainHost]: { NSExceptionAllowsInsecureHTTPLoads: true } },
    }),
  };
}

const config: ExpoConfig = {
  name: "Date Record",
  slug: "couple-date-record",
  scheme: "daterecord",
  version: "0.1.0",
  icon: "./assets/icon.png",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND,
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      NSAppTransportSecurity: transportSecurity(process.env.EXPO_PUBLIC_API_URL),
      // iOS backs up the photos waiting to be sent, so the queue that names them goes along.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: SEAL, backgroundColor: BACKGROUND },
    // The token's key never leaves the phone, and the journal comes back from the server.
    allowBackup: false,
    permissions: androidPermissions(
      "POST_NOTIFICATIONS",
      // Reminders ring on time where the user allows it, and are set again after a restart.
      "SCHEDULE_EXACT_ALARM",
      "RECEIVE_BOOT_COMPLETED",
      // Without it Android blanks the coordinates in a picked photo.
      "ACCESS_MEDIA_LOCATION",
    ),
    // Expo's template and the libraries ask for these on behalf of features that the app leaves unused.
    blockedPermissions: androidPermissions(
      "BROADCAST_CLOSE_SYSTEM_DIALOGS",
      "FOREGROUND_SERVICE",
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "WRITE_EXTERNAL_STORAGE",
    ),
  },
  web: { output: "single", bundler: "metro", themeColor: BACKGROUND, favicon: "./assets/icon.png" },
  experiments: { typedRoutes: true },
  // Each `false` removes a permission that the plugin would otherwise ask for.
  plugins: [
    "./plugins/withBundledTiles",
    "./plugins/withLargeStorage",
    [
      "./plugins/withPlatformSignIn",
      {
        usesApple: /^(1|true)$/i.test(process.env.EXPO_PUBLIC_APPLE_SIGN_IN ?? ""),
        googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      },
    ],
    ["expo-router", { sitemap: false }],
    "expo-localization",
    "expo-background-task",
    "@react-native-community/datetimepicker",
    ["expo-splash-screen", { image: SEAL, imageWidth: 180, backgroundColor: BACKGROUND }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your location opens a hidden note when you reach its place, and finds places near you.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "The photos you choose are added to your memories and notes.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-build-properties",
      // Notifee ships its Android core in a Maven folder inside its npm package.
      {
        android: { extraMavenRepos: ["../../../node_modules/@notifee/react-native/android/libs"] },
      },
    ],
  ],
};

export default config;
