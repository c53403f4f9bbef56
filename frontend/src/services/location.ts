import * as Location from "expo-location";

import type { Position } from "@date-record/core/geo";
import type { Reading } from "@date-record/core/notes/reading";

import { ROUGH_POSITION_DEADLINE_MS, type LocationAccess } from "./locationTypes";

const RESTART_MS = 3_000;

// Without a zero distance, Android sends someone who stands still no better fix.
const CLOSE_WATCH: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 0,
  timeInterval: 1_000,
  mayShowUserSettingsDialog: false,
};

/** Prompts only if `ask`. */
export async function locationAccess({ ask }: { ask: boolean }): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
  let permission = await Location.getForegroundPermissionsAsync();
  if (ask && !permission.granted) permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return permission.status === "undetermined" ? "unasked" : "denied";
  const isRough =
    permission.android?.accuracy === "coarse" || permission.ios?.accuracy === "reduced";
  return isRough ? "approximate" : "granted";
}

function readingOf({ coords, timestamp, mocked }: Location.LocationObject): Reading {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // A phone that doesn't know its accuracy reports zero or less.
    accuracy: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : Infinity,
    fixAt: timestamp,
    // A development build accepts a mock, so that a note can be tried from a desk.
    isMocked: mocked === true && !__DEV__,
  };
}

/** Reports new fixes, about one a second, until the function it returns is called. */
export function watchLocation(onReading: (reading: Reading) => void): () => void {
  let isWanted = true;
  let subscription: Location.LocationSubscription | undefined;
  let restart: ReturnType<typeof setTimeout> | undefined;

  function release(): void {
    clearTimeout(restart);
    subscription?.remove();
    subscription = undefined;
  }

  // On iOS an error ends the stream.
  function recover(): void {
    release();
    if (isWanted) restart = setTimeout(start, RESTART_MS);
  }

  function start(): void {
    Location.watchPositionAsync(
      CLOSE_WATCH,
      (location) => isWanted && onReading(readingOf(location)),
      recover,
    ).then((started) => {
      if (isWanted) subscription = started;
      else started.remove();
    }, recover);
  }

  start();
  return () => {
    isWanted = false;
    release();
  };
}

/** A rough position, or null when it is refused, only approximate or too slow to come. */
export async function currentPosition({ ask }: { ask: boolean }): Promise<Position | null> {
  if ((await locationAccess({ ask }).catch(() => null)) !== "granted") return null;
  // The system call has no deadline of its own, and can hang.
  return new Promise((resolve) => {
    const deadline = setTimeout(() => resolve(null), ROUGH_POSITION_DEADLINE_MS);
    Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false })
      .then(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        () => resolve(null),
      )
      .finally(() => clearTimeout(deadline));
  });
}
