import notifee, { EventType } from "@notifee/react-native";
import { act, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { StyleSheet } from "react-native";

import { hideAtCafe, openOnSite, southOfSpot, WORDS } from "../support/noteScene";
import { findWords, renderFinder, spoken } from "./support/noteScreens";
import {
  expoLocation,
  giveFix,
  PERMISSIONS,
  phone,
  resetPhone,
  setAppState,
} from "./support/phoneLocation";
import { press, renderPairedApp } from "./support/renderApp";

jest.mock("expo-location", () => jest.requireActual("./support/phoneLocation").expoLocation);
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));

// The app registers it once, as its modules load.
const [[onNotifeeEvent]] = jest.mocked(notifee.onForegroundEvent).mock.calls;
const reanimated = jest.requireMock("react-native-reanimated");
const HIDDEN_TOO = { includeHiddenElements: true };

beforeEach(resetPhone);
afterEach(() => (reanimated.useReducedMotion = () => true));

async function renderThreeEnvelopes() {
  await renderPairedApp({
    url: "/notes",
    arrange: async ({ ben }) => {
      await hideAtCafe(ben, { name: "Middle", metres: 0 });
      await hideAtCafe(ben, { name: "Near", metres: 650 });
      await hideAtCafe(ben, { name: "Far", metres: 5000 });
    },
  });
  await screen.findByText("3 waiting for you");
}

const envelopes = () =>
  screen.getAllByRole("button", { name: /^Sealed note/ }).map((e) => e.props.accessibilityLabel);

test("locked notes show only their place and distance, nearest first", async () => {
  await renderThreeEnvelopes();
  await screen.findByText("150 m from you");
  expect(envelopes()).toEqual([
    "Sealed note, Near, 150 m from you",
    "Sealed note, Middle, 800 m from you",
    "Sealed note, Far, 4.2 km from you",
  ]);
  expect(screen.queryByText(WORDS.title)).toBeNull();
  expect(phone.watches.size).toBe(0);
});

test.each(["undetermined", "approximate"])(
  "with permission %s, the list neither prompts nor shows a distance",
  async (kind) => {
    phone.permission = PERMISSIONS[kind];
    await renderThreeEnvelopes();
    expect(screen.getAllByText("Tap to find it")).toHaveLength(3);
    expect(expoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(expoLocation.getCurrentPositionAsync).not.toHaveBeenCalled();
  },
);

test("a screen reader hears the distance now and then, and the opening, which is felt too", async () => {
  const { asked } = await renderFinder();
  for (const metres of [800, 790, 760, 600, 590, 200]) {
    await giveFix(southOfSpot(metres));
    await screen.findByText(`You're ${metres} m away.`);
  }
  await giveFix(southOfSpot(40));
  await findWords();

  expect(spoken()).toEqual([
    "800 m to go, to the north.",
    "600 m to go, to the north.",
    "200 m to go, to the north.",
    "The seal breaks. Your note is open.",
  ]);
  expect(asked()).toHaveLength(2);
  expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([["success"]]);
  expect(phone.watches.size + phone.compasses.size).toBe(0);

  await press("Back");
  await press(/^Notes/, "tab");
  await press(new RegExp(WORDS.title));
  await screen.findByText("Yours to keep");
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test("the pointer follows the compass, and is north-up without one", async () => {
  await renderFinder();
  await giveFix({ latitude: 37.55, longitude: 126.99, accuracy: 10 });
  const turn = () => {
    const { transform } = StyleSheet.flatten(screen.getByTestId("needle", HIDDEN_TOO).props.style);
    return Math.round(parseFloat(transform[0].rotate));
  };
  const point = (heading) => act(() => phone.compasses.forEach((report) => report(heading)));
  expect(turn()).toBe(90);
  expect(screen.getByText("North is up", HIDDEN_TOO)).toBeOnTheScreen();

  await point({ trueHeading: 60, magHeading: 69, accuracy: 3 });
  expect(turn()).toBe(30);
  expect(screen.queryByText("North is up", HIDDEN_TOO)).toBeNull();
  await point({ trueHeading: -1, magHeading: 69, accuracy: 3 });
  expect(turn()).toBe(21);
  await point({ trueHeading: 60, magHeading: 69, accuracy: 0 });
  expect(turn()).toBe(90);
});

test("the watch and the compass stop when the app is put away or the screen is left", async () => {
  await renderFinder();
  const listening = () => [phone.watches.size, phone.compasses.size];
  await giveFix(southOfSpot(800));
  expect(listening()).toEqual([1, 1]);

  await setAppState("background");
  expect(listening()).toEqual([0, 0]);
  await setAppState("active");
  // The distance from before is not shown as if it were current.
  expect(screen.queryByText(/away/)).toBeNull();
  await giveFix(southOfSpot(500));
  expect(listening()).toEqual([1, 1]);

  await press("Back");
  expect(listening()).toEqual([0, 0]);
});

test.each([
  [false, "envelope-opening", 1],
  [true, "envelope-open", 0],
])("with Reduce Motion %s, the note opens as %s", async (isOn, scene, ripples) => {
  reanimated.useReducedMotion = () => isOn;
  await renderFinder();
  expect(screen.queryAllByTestId("ripple", HIDDEN_TOO)).toHaveLength(ripples);
  await giveFix(southOfSpot(40));
  await findWords();
  expect(screen.getByTestId(scene, HIDDEN_TOO)).toBeOnTheScreen();
});

test("the author is told once, and tapping the notification leads to the note", async () => {
  const app = await renderPairedApp({ arrange: ({ ana }) => hideAtCafe(ana) });
  await act(() => openOnSite(app.ben, app.arranged));
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
  await act(() => openOnSite(app.ben, app.arranged));
  await app.sync();
  const { calls } = jest.mocked(notifee.displayNotification).mock;
  expect(calls).toMatchObject([[{ body: "Ben found your note at Café Brisa" }]]);

  await act(() => onNotifeeEvent({ type: EventType.PRESS, detail: { notification: calls[0][0] } }));
  await screen.findByText("Ben went there and found it.");
  expect(app.pathname()).toBe(`/note/${app.arranged}`);
  expect(screen.queryByRole("button", { name: "Delete note" })).toBeNull();
});
