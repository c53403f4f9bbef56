// A phone's location hardware, after expo-location's types. A test file installs it with
// `jest.mock("expo-location", () => require("./support/phoneLocation").expoLocation)`.
import { act, waitFor } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";

import { southOfSpot } from "../../support/noteScene";

const precision = (isPrecise) =>
  Platform.OS === "ios"
    ? { ios: { scope: "whenInUse", accuracy: isPrecise ? "full" : "reduced" } }
    : { android: { accuracy: isPrecise ? "fine" : "coarse" } };

export const PERMISSIONS = {
  precise: { status: "granted", granted: true, ...precision(true) },
  approximate: { status: "granted", granted: true, ...precision(false) },
  undetermined: { status: "undetermined", granted: false },
  denied: { status: "denied", granted: false },
};

const untouched = () => ({
  permission: PERMISSIONS.precise,
  /** What the user says to the prompt. */
  answer: PERMISSIONS.precise,
  servicesOn: true,
  rough: southOfSpot(800),
  watches: new Set<any>(),
  compasses: new Set<any>(),
});

export const phone = untouched();

function subscribe(set, entry) {
  set.add(entry);
  return { remove: () => set.delete(entry) };
}

export const expoLocation = {
  Accuracy: { Highest: 5 },
  hasServicesEnabledAsync: async () => phone.servicesOn,
  getForegroundPermissionsAsync: async () => phone.permission,
  requestForegroundPermissionsAsync: jest.fn(async () => (phone.permission = phone.answer)),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: phone.rough, timestamp: Date.now() })),
  watchPositionAsync: async (_options, onFix, onError) =>
    subscribe(phone.watches, { onFix, onError }),
  watchHeadingAsync: async (onHeading) => subscribe(phone.compasses, onHeading),
};

/** Waits for the app to listen, then gives it one fix. */
export async function giveFix(coords, { release = false, ...rest } = {}) {
  await waitFor(() => expect(phone.watches.size).toBe(1));
  await act(async () => {
    globalThis.__DEV__ = !release;
    phone.watches.forEach(({ onFix }) => onFix({ coords, timestamp: Date.now(), ...rest }));
    globalThis.__DEV__ = true;
  });
}

const realNow = Date.now;

/** Sets how far the phone's clock is from the server's. */
export function shiftClock(ms) {
  Date.now = () => realNow() + ms;
}

const appListeners = new Set<(state) => void>();

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => appListeners.forEach((listener) => listener(state)));
}

export function resetPhone() {
  Object.assign(phone, untouched());
  Date.now = realNow;
  AppState.currentState = "active";
  AppState.addEventListener = (_event, listener) => subscribe(appListeners, listener);
  jest.clearAllMocks();
}
