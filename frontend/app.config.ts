import type { ExpoConfig } from "expo/config";

// Node loads this file without a bundler, so it cannot import the theme: this is `colors.screen.bottom`.
const BACKGROUND = "#151318";
const SEAL = "./assets/seal.png";
const APP_ID = "app.daterecord.couple";

const config: ExpoConfig = {
  name: "Date Record",
  slug: "couple-date-record",
  scheme: "daterecord",
  version: "0.1.0",
  icon: "./assets/icon.png",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND,
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: SEAL, backgroundColor: BACKGROUND },
    permissions: [
      "android.permission.POST_NOTIFICATIONS",
      // Without it Android blanks the coordinates in a picked photo.
      "android.permission.ACCESS_MEDIA_LOCATION",
    ],
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: { output: "single", bundler: "metro", themeColor: BACKGROUND, favicon: "./assets/icon.png" },
  experiments: { typedRoutes: true },
  // Each `false` removes a permission that the plugin would otherwise ask for.
  plugins: [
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
