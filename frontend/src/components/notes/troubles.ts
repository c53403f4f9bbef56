import { Platform } from "react-native";

import { MAX_FIX_ACCURACY_M } from "@date-record/core/fix";

import type { IconName } from "@/components/ui/Icon";
import type { Whereabouts } from "@/hooks/useWhereabouts";
import { openSystemSettings } from "@/services/systemSettings";
import { showToast } from "@/services/toast";
import type { OpeningTrouble } from "@/store/actions/noteOpener";
import { formatDistance } from "@/utils/format";

/** One way for hiding or finding to go wrong. None of them says anything about the place. */
export interface Trouble {
  icon: IconName;
  title: string;
  message: string;
  /** A reading that changes too often to be spoken. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

const isBrowser = Platform.OS === "web";
const TO_PRECISE = Platform.OS === "ios" ? "Precise Location" : "“Use precise location”";

function settingsLink(page: "app" | "location"): Trouble["action"] {
  const open = openSystemSettings;
  if (!open) return undefined;
  const explain = (): void => showToast("Couldn't open Settings. Open it from your home screen.");
  return { label: "Open Settings", onPress: () => void open(page).catch(explain) };
}

const WRONG_TIME = {
  icon: "clock",
  title: "Your position has the wrong time",
  message: isBrowser
    ? "The browser gave an old or misdated position. One set in DevTools keeps the time it was typed, so change its last digit now."
    : "Your phone gave an old or misdated position. Turn location off and on, and check the date and time.",
} as const;

export function locationTrouble({ status, allow, restart }: Whereabouts): Trouble | null {
  const again = { label: "Try again", onPress: restart };
  switch (status.kind) {
    case "good":
    case "searching":
      return null;
    case "unasked":
      return {
        icon: "locate",
        title: "Notes need your location",
        message: "It's used only while this screen is open, and your route is never stored.",
        action: { label: "Allow location", onPress: allow },
      };
    case "denied":
      return {
        icon: "lock",
        title: "Location isn't allowed",
        message: `A note is tied to its spot, so the app has to know where you are. ${
          isBrowser
            ? "Allow location in this site's settings, beside the address bar. The address must be HTTPS or localhost."
            : "Allow location for this app in Settings."
        }`,
        action: settingsLink("app"),
      };
    case "approximate":
      return {
        icon: "locate",
        title: "Precise location needed",
        message: `An approximate location can be kilometres out. Turn on ${TO_PRECISE} for this app.`,
        action: settingsLink("app"),
      };
    case "servicesOff":
      return {
        icon: "locate",
        title: "Location is switched off",
        message:
          Platform.OS === "ios"
            ? "Turn on Location Services in Settings, under Privacy & Security."
            : "Turn on your phone's location, and this carries on by itself.",
        action: settingsLink("location"),
      };
    case "silent":
      return {
        icon: "search",
        title: "No position yet",
        message: "Still looking. It helps to step outside or to turn on Wi-Fi.",
        action: again,
      };
    case "weak":
      return {
        icon: "locate",
        title: "Weak signal",
        message: "Still trying. Open sky helps, and so does Wi-Fi.",
        detail: `${
          Number.isFinite(status.accuracy)
            ? `Accurate to ${formatDistance(Math.ceil(status.accuracy))}`
            : "Accuracy unknown"
        } · needs ${formatDistance(MAX_FIX_ACCURACY_M)}`,
      };
    case "wrongTime":
      return { ...WRONG_TIME, action: again };
    case "mocked":
      return {
        icon: "warning",
        title: "This location is simulated",
        message: "Notes need the real thing. Turn off the mock location app in Developer options.",
        action: again,
      };
  }
}

const OPENING: Record<Exclude<OpeningTrouble, "gone">, Trouble> = {
  offline: {
    icon: "cloudOff",
    title: "Connection needed",
    message: "A note opens only online. Find some signal or Wi-Fi, and keep this screen open.",
  },
  serverError: {
    icon: "warning",
    title: "The server had a problem",
    message: "Your note is safe. We'll keep trying while this screen is open.",
  },
  tooManyTries: {
    icon: "clock",
    title: "Too many tries",
    message: "Give it a minute. We'll try again while this screen is open.",
  },
  wrongTime: WRONG_TIME,
};

export function openingTrouble(trouble: keyof typeof OPENING, retry: () => void): Trouble {
  return { ...OPENING[trouble], action: { label: "Try again", onPress: retry } };
}
