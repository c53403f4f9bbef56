import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "./device";

export const storage: KeyValueStorage = {
  claim: async () => "granted",
  keys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  // AsyncStorage throws on an empty list.
  async write(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
