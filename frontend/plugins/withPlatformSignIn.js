const { withEntitlementsPlist, withPlugins } = require("expo/config-plugins");

const APPLE_ENTITLEMENT = "com.apple.developer.applesignin";
const GOOGLE_SUFFIX = ".apps.googleusercontent.com";

/** Expo adds the entitlement whenever the package is installed, and a free Apple account cannot sign with it. */
function withoutAppleEntitlement(config) {
  // A plugin's change runs after those of the plugins that follow it.
  return withEntitlementsPlist(config, (project) => {
    delete project.modResults[APPLE_ENTITLEMENT];
    return project;
  });
}

/** Google's plugin sets up Firebase unless it is given the client's URL scheme. */
function googlePlugin(clientId) {
  if (!clientId.endsWith(GOOGLE_SUFFIX)) {
    throw new Error(`EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID must end in "${GOOGLE_SUFFIX}".`);
  }
  const iosUrlScheme = clientId.split(".").reverse().join(".");
  return ["@react-native-google-signin/google-signin", { iosUrlScheme }];
}

/** @type {import("expo/config-plugins").ConfigPlugin<{ usesApple: boolean, googleIosClientId?: string }>} */
module.exports = function withPlatformSignIn(config, { usesApple, googleIosClientId }) {
  return withPlugins(config, [
    usesApple ? "expo-apple-authentication" : withoutAppleEntitlement,
    ...(googleIosClientId ? [googlePlugin(googleIosClientId)] : []),
  ]);
};
