import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { BRISA } from "../support/sampleMemory";
import { layOutMap, restAt, webView } from "./support/mapViews";
import { press, renderPairedApp, type } from "./support/renderApp";

// On the global object, since the imports above run before any variable here is set.
jest.mock("react-native-maps", () => {
  globalThis.hasLoadedMaps = true;
  return jest.requireActual("react-native-maps");
});

const PORTO = { name: "porto", bounds: { west: -8.63, south: 41.12, east: -8.58, north: 41.16 } };
const GARDEN = { name: "Garden", category: "park", lat: 41.14, lon: -8.6 };
const UPSTAIRS = { ...BRISA, name: "Upstairs", category: "bar" };

async function openMap(places) {
  const app = await renderPairedApp({
    async arrange({ ben }) {
      const ids = [];
      for (const place of places) ids.push(await ben.put("place", place));
      return ids;
    },
  });
  await layOutMap([PORTO]);
  return app;
}

if (Platform.OS === "ios") {
  const maps = () => jest.requireActual("react-native-maps");
  const mapView = () => screen.UNSAFE_getByType(maps().default);
  const overlays = () => screen.UNSAFE_getAllByType(maps().UrlTile).map(({ props }) => props);
  const tiles = () => new Directory(Paths.bundle, "tiles");
  let animate;

  async function pressMarker(name) {
    const marker = await screen.findByRole("button", { name });
    await act(async () => fireEvent.press(marker, { stopPropagation() {} }));
  }

  beforeEach(() => {
    tiles().create({ intermediates: true, idempotent: true });
    new File(tiles(), "regions.json").write(JSON.stringify({ regions: [PORTO] }));
    animate = jest.spyOn(maps().default.prototype, "animateToRegion").mockReset();
    animate.mockImplementation(() => undefined);
  });

  test("Apple's map is fitted to the places, under the bundled world and streets", async () => {
    await openMap([BRISA, GARDEN]);
    await screen.findByRole("button", { name: "Garden, Park" });
    const { initialRegion } = mapView().props;
    expect(initialRegion.latitude).toBeCloseTo(41.145, 4);
    expect(initialRegion.longitude).toBeCloseTo(-8.605, 4);
    // 390 points at zoom 15.
    expect(initialRegion.longitudeDelta).toBeCloseTo((390 * 360) / 2 ** 23, 6);

    const folder = tiles().uri.replace(/\/$/, "");
    expect(folder).toMatch(/^file:/);
    expect(overlays()).toMatchObject([
      {
        urlTemplate: `${folder}/world/nameless/{z}/{x}/{y}.png`,
        maximumNativeZ: 5,
        tileSize: 512,
        shouldReplaceMapContent: true,
      },
      { urlTemplate: `${folder}/streets/{z}/{x}/{y}.png`, minimumZ: 6, maximumNativeZ: 16 },
    ]);

    await restAt(BRISA, 4);
    expect(overlays()[0]).toMatchObject({
      urlTemplate: `${folder}/world/{z}/{x}/{y}.png`,
      opacity: 1,
    });
  });

  test("a cluster zooms in, and one on a single spot lists its places", async () => {
    await openMap([BRISA, UPSTAIRS, GARDEN, { ...GARDEN, name: "Paris", lat: 48.8, lon: 2.3 }]);
    await pressMarker("Group of 3 pins");
    expect(animate.mock.lastCall[0].latitude).toBeCloseTo(41.145, 4);
    await act(async () => mapView().props.onRegionChangeComplete(animate.mock.lastCall[0]));

    await pressMarker("Group of 2 pins");
    await press(/^Upstairs/);
    await screen.findByText("Bar · No visits yet");
  });

  test("outside the regions the map backs out to zoom 13, and inside it stays close", async () => {
    await openMap([BRISA]);
    await restAt(BRISA, 17);
    await pressMarker("Café Brisa, Cafe");
    await screen.findByText("Cafe · No visits yet");
    expect(animate).not.toHaveBeenCalled();
    await restAt({ lat: 38.7, lon: -9.1 }, 17);
    expect(animate.mock.lastCall[0].longitudeDelta).toBeCloseTo((390 * 360) / 2 ** 21, 6);
  });
} else {
  test("Android's web view gets the pins and the fit, and react-native-maps is never loaded", async () => {
    const { arranged: ids, ben, sync } = await openMap([BRISA, UPSTAIRS, GARDEN]);
    expect(webView().props.aim).toMatchObject({ zoom: 15, lat: expect.closeTo(41.145, 4) });

    const id = await ben.put("note", { title: "Look up", body: "Secret", placeId: ids[2] });
    await sync();
    await waitFor(() => expect(webView().props.pins).toHaveLength(4));
    const { name, lat, lon } = GARDEN;
    expect(webView().props.pins[3]).toEqual({ id, kind: "noteForMe", name, lat, lon });

    await act(async () => webView().props.onPinsPress(ids.slice(0, 2)));
    await press(/^Upstairs/);
    await screen.findByText("Bar · No visits yet");
    expect(globalThis.hasLoadedMaps).toBeUndefined();
  });
}

test("with no position to start from, the pin is wherever the map is moved to", async () => {
  const { ben, sync } = await renderPairedApp({ url: "/memory/new" });
  await press("Next");
  await press("Name a place yourself");
  await type("Place name", "Our bench");
  await layOutMap([PORTO]);
  await restAt({ lat: 10, lon: 0 }, 2, false);
  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();

  await restAt({ lat: 41.141, lon: -8.612 }, 16);
  expect(screen.getByLabelText("Scale: 100 m")).toBeOnTheScreen();
  for (const name of ["Next", "Next", "Next", "Save memory"]) await press(name);
  await screen.findByText("Recorded by you");
  await sync();
  expect(await ben.records("place")).toMatchObject([
    { name: "Our bench", lat: 41.141, lon: -8.612 },
  ]);
  expect(Boolean(globalThis.hasLoadedMaps)).toBe(Platform.OS === "ios");
});

test("places that couldn't be fetched don't pass for none", async () => {
  await renderPairedApp({
    prepare: ({ switches }) =>
      Object.assign(switches, { offline: true, only: ({ path }) => path === "/sync" }),
  });
  expect(await screen.findByText("Your places haven't loaded yet")).toBeOnTheScreen();
});
