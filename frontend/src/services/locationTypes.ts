/** `approximate`: allowed, but only to within kilometres. */
export type LocationAccess = "granted" | "unasked" | "denied" | "approximate" | "servicesOff";

/** How long `currentPosition` waits for the device. */
export const ROUGH_POSITION_DEADLINE_MS = 8_000;
