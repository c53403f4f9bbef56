import getDevServer from "react-native/Libraries/Core/Devtools/getDevServer";

const DEFAULT_BACKEND_PORT = 8080;

/** The backend's address. `metro.config.js` refuses a release build that has none. */
export function serverAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/\/+$/, "");
  if (!__DEV__) throw new Error("This build has no server: set EXPO_PUBLIC_API_URL.");
  return `http://${new URL(getDevServer().url).hostname}:${DEFAULT_BACKEND_PORT}`;
}
