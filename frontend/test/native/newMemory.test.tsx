import { act, screen, waitFor } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { BackHandler, PermissionsAndroid, Platform } from "react-native";

import { currentPosition } from "@/services/location";
import { today } from "@/services/timeZone";
import { formatDate } from "@/utils/format";

import { BRISA } from "../support/sampleMemory";
import {
  nextDocumentPick,
  nextLibraryPick,
  photoLibrary,
  pictureBytes,
  refuseLibrary,
} from "./support/photoPickers";
import { closeApp, press, renderApp, renderPairedApp, type } from "./support/renderApp";

jest.mock("@/services/location", () => ({
  ...jest.requireActual("@/services/location"),
  currentPosition: jest.fn(),
}));

const PLAIN = pictureBytes();
const AT_BRISA = { GPSLatitude: BRISA.lat, GPSLongitude: BRISA.lon };
const heading = (name) => screen.findByRole("heading", { name });
const isIn = (timeZone) => jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);

const begin = (place = BRISA) =>
  renderPairedApp({ url: "/memory/new", arrange: ({ ben }) => ben.put("place", place) });

async function addPhotosAndGoOn(count) {
  await press("Add photos");
  await screen.findByText(`${count} of 10 photos`);
  await press("Next");
}

async function pick(...exifs) {
  nextLibraryPick(PLAIN, exifs);
  await addPhotosAndGoOn(exifs.length);
}

async function finish() {
  for (const name of ["Next", "Next", "Save memory"]) await press(name);
  await screen.findByText("Recorded by you");
}

async function uploaded({ journal, sync, ben }) {
  await sync();
  await act(() => journal.space().sendPhotos());
  return (await ben.records("photo")).sort((a, b) => a.position - b.position);
}

beforeEach(() => {
  jest.mocked(currentPosition).mockResolvedValue(null);
  isIn("Europe/Lisbon");
});

test("this platform's own picker leads from a photo in the south-west to a saved memory", async () => {
  const app = await begin({ ...BRISA, lat: -34.6005, lon: -58.38 });
  const takenAt = "2026:11:08 13:05:00";
  if (Platform.OS === "ios") {
    const hemispheres = { GPSLatitudeRef: "S", GPSLongitudeRef: "W" };
    await pick({
      GPSLatitude: 34.6,
      GPSLongitude: 58.38,
      ...hemispheres,
      DateTimeOriginal: takenAt,
    });
    expect(photoLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({ orderedSelection: true, exif: true, selectionLimit: 10 }),
    );
  } else {
    nextDocumentPick([pictureBytes({ at: { lat: -34.6, lon: -58.38 }, takenAt })]);
    await addPhotosAndGoOn(1);
    expect(PermissionsAndroid.request).toHaveBeenCalledWith(
      "android.permission.ACCESS_MEDIA_LOCATION",
    );
  }

  await heading("Near your photo");
  expect(screen.getByText(/^56 m/)).toBeOnTheScreen();
  await press(/Café Brisa/);
  await finish();
  expect(await uploaded(app)).toMatchObject([{ lat: -34.6, lon: -58.38 }]);
  expect(await app.ben.records("memory")).toMatchObject([{ visitDate: "2026-11-08" }]);
});

test("wiped GPS and an all-zero date are passed over for the next photo's", async () => {
  const app = await begin();
  const zero = "0000:00:00 00:00:00";
  await pick(
    { GPSLatitude: 0, GPSLongitude: 0, DateTimeOriginal: zero },
    { ...AT_BRISA, DateTime: zero, DateTimeOriginal: "2026:11:08 13:05:00" },
  );
  await press(/Café Brisa/);
  expect(screen.getByText(formatDate("2026-11-08"))).toBeOnTheScreen();
  await finish();
  expect(await uploaded(app)).toMatchObject([{ lat: null, lon: null }, { lat: BRISA.lat }]);
});

test("with no position at all, search is what is left, offline too, and the date is today", async () => {
  const { switches } = await begin();
  await pick({ ...AT_BRISA, GPSLatitude: null }, { ...AT_BRISA, GPSLatitude: NaN }, null);
  await press("Use my location");
  await screen.findByText(/Couldn't get your location/);
  expect(screen.queryByText(/^Near you/)).toBeNull();
  await press("Name a place yourself");
  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
  await press("Back");

  switches.offline = true;
  await type("Search by name", "  CAFE bri");
  await screen.findByText(/only your saved places are listed/);
  await press(/Café Brisa/);
  expect(screen.getByText(formatDate(today()))).toBeOnTheScreen();
});

test("an old photo without GPS gives its date, and the list says that it goes by here", async () => {
  await begin();
  jest.mocked(currentPosition).mockResolvedValue({ lat: BRISA.lat, lon: BRISA.lon });
  await pick({ DateTimeOriginal: "2020:12:16 19:00:00" });

  await heading("Near you now");
  const date = formatDate("2020-12-16");
  expect(
    screen.getByText(`Your photo from ${date} has no location.`, { exact: false }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Search by name")).toBeOnTheScreen();
  await press(/Café Brisa/);
  expect(screen.getByText(date)).toBeOnTheScreen();
});

test("an evening photo keeps its day and month when it is sent from another zone", async () => {
  isIn("America/Los_Angeles");
  const app = await begin();
  app.switches.offline = true;
  await pick({ ...AT_BRISA, DateTimeOriginal: "2027:03:31 22:30:00" });
  await press(/Café Brisa/);
  await finish();
  expect(screen.getByText("Pending")).toBeOnTheScreen();

  await closeApp();
  isIn("Asia/Seoul");
  const { sync } = await renderApp({ url: "/album" });
  await heading("March 2027");
  await sync();
  expect(await app.ben.records("memory")).toMatchObject([{ visitDate: "2027-03-31" }]);
});

test("a memory saved offline at 07:30 in Seoul keeps its day when sent from Los Angeles", async () => {
  // In Los Angeles and in UTC it is still the 9th.
  const [systemNow, beganAt] = [Date.now, Date.now()];
  const morning = Date.parse("2027-06-10T07:30:00+09:00");
  const clock = jest.spyOn(Date, "now").mockImplementation(() => morning + systemNow() - beganAt);
  try {
    isIn("Asia/Seoul");
    const app = await begin();
    app.switches.offline = true;
    await pick(AT_BRISA);
    await press(/Café Brisa/);
    await finish();
    expect(await app.ben.records("memory")).toEqual([]);

    await closeApp();
    isIn("America/Los_Angeles");
    expect(today()).toBe("2027-06-09");
    const { sync } = await renderApp({ url: "/album" });
    await sync();
    expect(await screen.findByText(formatDate("2027-06-10", "short"))).toBeOnTheScreen();
    expect(await app.ben.records("memory")).toMatchObject([{ visitDate: "2027-06-10" }]);
  } finally {
    clock.mockRestore();
  }
});

test("towns of one name are told apart by country or state, and else by coordinates", async () => {
  await begin();
  await press("Next");
  await type("Search by name", "paris");
  await screen.findAllByText("Travel · France");
  expect(screen.getByText("Travel · TX, United States")).toBeOnTheScreen();
  await type("Search by name", "neustadt");
  expect((await screen.findAllByText(/^Travel · Germany · \d.* E$/)).length).toBeGreaterThan(1);
});

test("an eleventh photo is left out with a message", async () => {
  await begin();
  nextLibraryPick(PLAIN, Array(11).fill(null));
  await press("Add photos");
  await screen.findByText("10 of 10 photos");
  expect(screen.getByText(/the last one was left out/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add photos" })).toBeNull();
});

test("refused photo access still leads on, to a place named by hand where the user is", async () => {
  const { ben, sync } = await begin();
  refuseLibrary();
  await press("Add photos");
  await screen.findByText(/Couldn't open your photos/);
  jest.mocked(currentPosition).mockResolvedValue({ lat: 10, lon: 20 });
  await press("Next");
  await press("Name a place yourself");
  await press("Next");
  await screen.findByText("The name can't be empty.");
  await type("Place name", " Our bench ");
  await press("Park", "radio");
  await press("Next");
  await finish();

  await sync();
  expect(await ben.records("place")).toContainEqual(
    expect.objectContaining({ name: "Our bench", category: "park", lat: 10, lon: 20 }),
  );
});

test("going back and a killed app keep what was typed, until the user starts over", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const { arranged: placeId } = await renderPairedApp({
    url: (id) => `/memory/new?placeId=${id}`,
    async arrange({ ana }) {
      const placeId = await ana.put("place", BRISA);
      await ana.put("rating", { placeId, stars: 3 });
      return placeId;
    },
  });
  const question = "What did each of us order at Café Brisa?";
  for (let step = 1; step < 4; step += 1) await press("Next");
  await type(question, "x".repeat(501));
  await press("Next");
  await screen.findByText("An answer can be at most 500 characters.");
  await type(question, "Two espressos");
  await press("Next");
  expect(screen.getByRole("radio", { name: "3 stars" })).toBeChecked();

  if (Platform.OS === "ios") await press("Back");
  else {
    const handlers = listen.mock.calls.map(([, handler]) => handler);
    await act(async () => expect(handlers.findLast((handler) => handler())).toBeDefined());
  }
  expect(screen.getByLabelText(question)).toHaveDisplayValue("Two espressos");

  await closeApp();
  await renderApp({ url: `/memory/new?placeId=${placeId}` });
  expect(await screen.findByLabelText(question)).toHaveDisplayValue("Two espressos");
  await press("Start over");
  await press("Discard draft");
  await heading("Start with photos");
});

test("leaving before anything was added keeps no draft", async () => {
  const { journal } = await begin();
  await press("Next");
  await press("Close");
  await waitFor(() => expect(journal.store.getState().work.drafts).toEqual({}));
});
