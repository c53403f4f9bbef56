const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const serverAddress = process.env.EXPO_PUBLIC_API_URL;

// The address is compiled into cached modules, so a new address needs a new cache.
config.cacheVersion = `${config.cacheVersion}:${serverAddress ?? ""}`;

// Checked here because the resolver, unlike the app config, knows the platform and the mode.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isPhoneRelease = !context.dev && (platform === "ios" || platform === "android");
  if (isPhoneRelease && !serverAddress) {
    throw new Error("A release build needs its server's address: set EXPO_PUBLIC_API_URL.");
  }
  return context.resolveRequest(context, moduleName, platform);
};

module.exports = config;
