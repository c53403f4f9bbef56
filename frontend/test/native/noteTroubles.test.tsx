import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { SPOT, southOfSpot, WORDS } from "../support/noteScene";
import { findWords, renderFinder, spoken } from "./support/noteScreens";
import {
  expoLocation,
  giveFix,
  PERMISSIONS,
  phone,
  resetPhone,
  setAppState,
  shiftClock,
} from "./support/phoneLocation";
import { press } from "./support/renderApp";

jest.mock("expo-location", () => jest.requireActual("./support/phoneLocation").expoLocation);
beforeEach(resetPhone);

const NEAR = southOfSpot(40);
const MINUTE = 60_000;
const isOpening = ({ path }) => path.endsWith("/open");

/** The trouble is shown and spoken, the note stays locked, and nothing reads as "wrong place". */
async function expectTrouble(title) {
  await screen.findByRole("heading", { name: title });
  expect(spoken()).toContainEqual(expect.stringContaining(title));
  expect(screen.queryByText(/away/)).toBeNull();
  expect(screen.queryByText(WORDS.body)).toBeNull();
}

test("permission not yet asked: explains first, and prompts on a tap", async () => {
  phone.permission = PERMISSIONS.undetermined;
  await renderFinder();
  await expectTrouble("Notes need your location");
  expect(expoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await press("Allow location");
  await giveFix(NEAR);
  await findWords();
});

test.each([
  ["denied", "Location isn't allowed"],
  ["approximate", "Precise location needed"],
])(
  "permission %s: links to Settings, sends nothing, and resumes on return",
  async (kind, title) => {
    phone.permission = PERMISSIONS[kind];
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    const { asked } = await renderFinder();
    await expectTrouble(title);
    await press("Open Settings");
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(phone.watches.size).toBe(0);
    expect(asked()).toEqual([]);

    await setAppState("background");
    phone.permission = PERMISSIONS.precise;
    await setAppState("active");
    await giveFix(NEAR);
    await findWords();
  },
);

test("location services switched off on the way: leads to the switch", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const sendIntent = jest.spyOn(Linking, "sendIntent").mockResolvedValue();
  await renderFinder();
  await giveFix(southOfSpot(800));
  phone.servicesOn = false;
  await expectTrouble("Location is switched off");
  await press("Open Settings");
  expect(Platform.OS === "ios" ? openSettings : sendIntent).toHaveBeenCalledTimes(1);

  phone.servicesOn = true;
  await giveFix(NEAR);
  await findWords();
});

test("no fix within 20 s: says so, and keeps listening", async () => {
  await renderFinder();
  await waitFor(() => expect(phone.watches.size).toBe(1));
  expect(screen.getByText("Finding where you are…")).toBeOnTheScreen();
  shiftClock(20_000);
  await expectTrouble("No position yet");

  // The server's clock did not jump, so this also recovers from a clock set on the way.
  await giveFix(NEAR);
  await findWords();
});

test("a watch that the system ends is started again", async () => {
  await renderFinder();
  await waitFor(() => expect(phone.watches.size).toBe(1));
  [...phone.watches][0].onError("kCLErrorDomain error 2");
  expect(phone.watches.size).toBe(0);
  await giveFix(NEAR);
  await findWords();
});

test("a weak fix shows its accuracy and is never sent; then 121 m stays locked and 119 m opens", async () => {
  const { asked } = await renderFinder();
  const at = (latitude, accuracy) => giveFix({ latitude, longitude: SPOT.lon, accuracy });
  await at(37.568, 2500);
  await expectTrouble("Weak signal");
  expect(screen.getByText("Accurate to 2.5 km · needs 50 m")).toBeOnTheScreen();
  for (const unknown of [0, -1, null]) {
    await at(SPOT.lat, unknown);
    expect(screen.getByText("Accuracy unknown · needs 50 m")).toBeOnTheScreen();
  }
  expect(asked()).toEqual([]);

  await at(37.55109, 20);
  await screen.findByText("You're 121 m away.");
  await at(37.55107, 20);
  await findWords();
});

test("a fix dated 1,024 weeks ago gets the fix-time message", async () => {
  const { asked } = await renderFinder();
  await giveFix(NEAR, { timestamp: Date.now() - 1024 * 7 * 24 * 60 * MINUTE });
  await expectTrouble("Your position has the wrong time");
  expect(asked()).toEqual([]);
});

test.each([
  ["5 minutes slow, and so is its fix", -5 * MINUTE, 0],
  ["7 hours fast, and so is its fix", 420 * MINUTE, 0],
  ["3 hours slow, with a fix on satellite time", -180 * MINUTE, 180 * MINUTE],
])("a phone %s, opens the note", async (_, shift, fixLead) => {
  shiftClock(shift);
  await renderFinder();
  await giveFix(NEAR, { timestamp: Date.now() + fixLead });
  await findWords();
});

test("a mocked fix is refused in a release build, and accepted in development", async () => {
  const { asked } = await renderFinder();
  await giveFix(NEAR, { mocked: true, release: true });
  await expectTrouble("This location is simulated");
  expect(asked()).toEqual([]);

  await giveFix(NEAR, { mocked: true });
  await findWords();
});

test("offline is known before any fix, and leaving queues nothing", async () => {
  const { switches, asked, sync, ben } = await renderFinder(({ switches: wire }) =>
    Object.assign(wire, { offline: true, only: ({ path }) => path === "/health" }),
  );
  await expectTrouble("Connection needed");
  switches.only = () => true;
  await giveFix(NEAR);
  await press("Try again");
  await expectTrouble("Connection needed");

  await press("Back");
  switches.offline = false;
  await sync();
  // Past the wait after which a screen still open would have tried again.
  await act(() => new Promise((resolve) => setTimeout(resolve, 2_500)));
  expect(asked()).toEqual([]);
  expect(await ben.records("note")).toMatchObject([{ status: "hidden" }]);
});

test("a server error has its own message, and is tried again with no tap", async () => {
  const { switches } = await renderFinder();
  Object.assign(switches, { refuseWith: 500, only: isOpening });
  await giveFix(NEAR);
  await expectTrouble("The server had a problem");

  switches.refuseWith = null;
  await findWords();
});

test("a lost reply is recovered by asking again", async () => {
  const { switches } = await renderFinder(({ switches: wire }) => (wire.hints = false));
  Object.assign(switches, { loseReplies: true, only: isOpening });
  await giveFix(NEAR);
  await expectTrouble("Connection needed");

  switches.loseReplies = false;
  await findWords();
});

test.each([
  ["by sync", true],
  ["on arrival", false],
])("a note deleted meanwhile is reported %s", async (_, hints) => {
  const app = await renderFinder(({ switches }) => (switches.hints = hints));
  await act(() => app.ben.remove("note", app.arranged));
  if (!hints) await giveFix(NEAR);
  await screen.findByRole("heading", { name: "This note is gone" });
  await waitFor(() => expect(phone.watches.size).toBe(0));

  await press("Back to Notes");
  await screen.findByText("Nothing to find yet");
});
