const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const serverAddress = process.env.EXPO_PUBLIC_API_URL;

// These settings, and the map view's absolute path, are compiled into cached modules. The cache is
// shared by every checkout on a machine, so new values or another folder need their own.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
config.cacheVersion = JSON.stringify([config.cacheVersion, __dirname, settings.sort()]);

// Tiles are copied, never imported, and there are too many to watch.
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  /[\\/]frontend[\\/](\.tiles|public[\\/]tiles)[\\/]/,
];

const isHttps = /^https:\/\/\S+$/i.test(serverAddress ?? "") && URL.canParse(serverAddress);

// Checked here because the resolver, unlike the app config, knows the platform and the mode.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isPhoneRelease = !context.dev && (platform === "ios" || platform === "android");
  if (isPhoneRelease && !isHttps) {
    throw new Error(
      serverAddress
        ? `A release build needs an https:// server, and EXPO_PUBLIC_API_URL is "${serverAddress}".`
        : "A release build needs its server's address: set EXPO_PUBLIC_API_URL.",
    );
  }
  return context.resolveRequest(context, moduleName, platform);
};

module.exports = config;
