import type { Position } from "@date-record/core/geo";
import type { Reading } from "@date-record/core/notes/reading";

import { ROUGH_POSITION_DEADLINE_MS, type LocationAccess } from "./locationTypes";

// expo-location is passed over here: its browser watch reports no errors and accepts old positions.

/** A browser's watch is silent while its user stands still, so it is asked again this often. */
const REWATCH_MS = 10_000;

/** Safari and Firefox go on reporting "prompt" after an answer that holds for this visit only. */
let answer: "granted" | "denied" | undefined;
let lastSeen = { stamp: NaN, at: 0 };

function noteRefusal(error: GeolocationPositionError): void {
  answer = error.code === error.PERMISSION_DENIED ? "denied" : "granted";
}

function locateOnce(timeout: number): Promise<Position | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => {
        answer = "granted";
        resolve({ lat: coords.latitude, lon: coords.longitude });
      },
      (error) => {
        noteRefusal(error);
        resolve(null);
      },
      { maximumAge: 0, timeout },
    );
  });
}

/** Prompts only if `ask`. */
export async function locationAccess({ ask }: { ask: boolean }): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  if (state !== "prompt") return state;
  // The timeout starts once the prompt is answered, and only that answer is wanted.
  if (ask) await locateOnce(1);
  return answer ?? "unasked";
}

function readingOf({ coords, timestamp }: GeolocationPosition): Reading {
  // Asked for a new position, a browser that has not moved may repeat its last, stamp and all.
  // The repeat is as fresh as the original was on arrival, and no fresher.
  if (timestamp !== lastSeen.stamp) lastSeen = { stamp: timestamp, at: Date.now() };
  const { latitude: lat, longitude: lon, accuracy } = coords;
  return { lat, lon, accuracy, fixAt: timestamp + Date.now() - lastSeen.at, isMocked: false };
}

/** Reports new fixes until the function it returns is called. */
export function watchLocation(onReading: (reading: Reading) => void): () => void {
  const watch = (): number =>
    navigator.geolocation.watchPosition((position) => onReading(readingOf(position)), noteRefusal, {
      enableHighAccuracy: true,
      maximumAge: 0,
    });
  let id = watch();
  const rewatch = setInterval(() => {
    navigator.geolocation.clearWatch(id);
    id = watch();
  }, REWATCH_MS);
  return () => {
    clearInterval(rewatch);
    navigator.geolocation.clearWatch(id);
  };
}

/** A rough position, or null when it is refused or too slow to come. */
export async function currentPosition({ ask }: { ask: boolean }): Promise<Position | null> {
  if (!ask && (await locationAccess({ ask })) !== "granted") return null;
  return locateOnce(ROUGH_POSITION_DEADLINE_MS);
}
