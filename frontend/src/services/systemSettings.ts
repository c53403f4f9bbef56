import { Linking, Platform } from "react-native";

/** `app`: this app's permissions. `location`: the phone's own location switch. */
type Page = "app" | "location";

/** Null where there are no settings that an app can open. */
export const openSystemSettings: ((page: Page) => Promise<void>) | null = (page) =>
  // iOS lets an app open only its own page.
  page === "location" && Platform.OS === "android"
    ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
    : Linking.openSettings();
