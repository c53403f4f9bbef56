import * as SecureStore from "expo-secure-store";

import type { TokenVault } from "./device";

const KEY = "session";
// The background sync runs while the phone is locked, when the default class can't be read.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
