import { act, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { BRISA, ORDER, sampleMemory } from "../support/sampleMemory";
import { nextLibraryPick, pictureBytes } from "./support/photoPickers";
import { press, renderPairedApp, type } from "./support/renderApp";

const PLAIN = pictureBytes();

const openMemoryBy = (author, photos = []) =>
  renderPairedApp({
    url: ({ memoryId }) => `/memory/${memoryId}`,
    arrange: (couple) => sampleMemory(couple[author], { photos }),
  });

test("the album starts empty, and a pull brings the partner's memory", async () => {
  const { ben } = await renderPairedApp({
    url: "/album",
    prepare: ({ switches }) => (switches.hints = false),
  });
  expect(screen.getByRole("button", { name: "Record a memory" })).toBeOnTheScreen();

  await sampleMemory(ben);
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await screen.findByRole("heading", { name: "November 2026" });
  await press(/Café Brisa/, "link");
  await screen.findByText("Recorded by Ben");
});

test("an album that couldn't be fetched doesn't pass for an empty one", async () => {
  await renderPairedApp({
    url: "/album",
    prepare: ({ switches }) =>
      Object.assign(switches, { offline: true, only: ({ path }) => path === "/sync" }),
  });
  expect(await screen.findByText("Your album hasn't loaded yet")).toBeOnTheScreen();
});

test("a cover can be chosen, and given up for the newest photo", async () => {
  await renderPairedApp({
    url: "/album",
    async arrange({ ben }) {
      const place = { ...BRISA, name: "Older" };
      await sampleMemory(ben, { place, visitDate: "2020-01-01", photos: [PLAIN] });
      await sampleMemory(ben, { photos: [PLAIN] });
    },
  });
  await press("Choose the cover");
  await press(/^Older/, "radio");
  await screen.findByLabelText("Album cover, from Older");
  await press("Choose the cover");
  await press("Use the newest photo");
  await screen.findByLabelText("Album cover, from Café Brisa");
});

test("the author views the photos, edits the memory and deletes it", async () => {
  const { ben, sync } = await openMemoryBy("ana", [PLAIN, PLAIN]);
  await press("Open photo 1");
  await press("Next photo");
  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  await press("Close the photos");

  await press("Edit memory");
  await type("The story", "x".repeat(2001));
  await press("Save");
  await screen.findByText("The text can be at most 2000 characters.");
  await type("The story", "The corner table.");
  await press("Remove photo 2");
  await press("Save");
  await screen.findByText("The corner table.");
  await sync();
  expect(await ben.records("photo")).toHaveLength(1);

  await press("Delete memory");
  await press("Delete");
  await waitFor(async () => expect(await ben.records("memory")).toEqual([]));
});

test("a refused upload says why, and the retry button queues it again", async () => {
  const { ben, switches } = await openMemoryBy("ana");
  await press("Edit memory");
  nextLibraryPick(Buffer.from("Not a picture"), [null]);
  await press("Add photos");
  await screen.findByText("1 of 10 photos");
  await press("Save");
  await screen.findByText(/Photo 1 didn't upload. That file is not a JPEG/);
  expect(screen.getByText("Upload failed")).toBeOnTheScreen();

  switches.offline = true;
  await press("Retry upload");
  await screen.findByText("Pending");
  expect(await ben.records("memory")).toHaveLength(1);
});

test("the partner adds answers, and keeps their words if the memory is deleted meanwhile", async () => {
  const { ana, ben, sync, arranged } = await openMemoryBy("ben");
  await press("Add your answers");
  expect(screen.queryByLabelText("The story")).toBeNull();
  await type(ORDER.questionText, "A custard tart");
  await press("Save");
  await screen.findByText("A custard tart");
  await sync();
  expect(await ben.records("answer")).toContainEqual(
    expect.objectContaining({ userId: ana.id, ...ORDER, answer: "A custard tart" }),
  );

  await press("Edit your answers");
  await type(ORDER.questionText, "Two custard tarts");
  await ben.remove("memory", arranged.memoryId);
  await sync();
  await screen.findByText("This memory is gone");
  expect(screen.getByText("Two custard tarts")).toBeOnTheScreen();
});
