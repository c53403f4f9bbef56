/** What the app has put in the phone's secure store. */
export const keychain = new Map<string, string>();

export const secureStore = {
  AFTER_FIRST_UNLOCK: 0,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key: string) => keychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => void keychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key: string) => void keychain.delete(key)),
};
