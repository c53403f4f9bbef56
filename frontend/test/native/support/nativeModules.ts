// Stands in for everything that needs a phone. jest-expo itself supplies an in-memory file system.
import "react-native-gesture-handler/jestSetup";

import "./googlePlay";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
// expo-router's test library installs Reanimated's mock too, so the gap is filled in the mock itself.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock("react-native-reanimated", () => jest.requireMock("react-native-reanimated/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  __esModule: true,
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);

// Nothing is laid out here, and a list with no size draws no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const window = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: window,
    measureFirstChildLayout: window,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

jest.mock("expo-secure-store", () => jest.requireActual("./keychain").secureStore);
jest.mock("expo-crypto", () => {
  const { hash, randomUUID } = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto/src/Crypto.types"),
    randomUUID,
    digestStringAsync: async (algorithm, text) => hash(algorithm, text),
  };
});
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(() => [
    { timeZone: "Europe/Lisbon", firstWeekday: 2, uses24hourClock: true },
  ]),
  getLocales: jest.fn(() => [{ languageTag: "en-GB", languageCode: "en", regionCode: "GB" }]),
}));

// Fonts are "loaded" at once, and the stand-in's address replaces Metro's.
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
}));
jest.mock("@/services/serverAddress", () => ({ serverAddress: () => process.env.STAND_IN_URL }));

// Node's FormData would turn a phone's `{uri}` file part into text.
globalThis.FormData = jest.requireActual("react-native/Libraries/Network/FormData").default;
