import { screen } from "@testing-library/react-native";

import { BRISA, sampleMemory } from "../support/sampleMemory";
import { press, renderPairedApp, type } from "./support/renderApp";

const openEmptyPlace = () =>
  renderPairedApp({ url: (id) => `/place/${id}`, arrange: ({ ben }) => ben.put("place", BRISA) });

test("a memory leads to its place, with its visits, both ratings and the taste match", async () => {
  const { ben, sync } = await renderPairedApp({
    url: (memoryId) => `/memory/${memoryId}`,
    async arrange({ ben: author }) {
      for (const day of [1, 2, 3]) await sampleMemory(author, { visitDate: `2026-01-0${day}` });
      const { placeId, memoryId } = await sampleMemory(author);
      await author.put("rating", { placeId, stars: 3 });
      return memoryId;
    },
  });
  await press(/See place/, "link");
  await screen.findByText("Cafe · 4 visits");
  expect(screen.getByText("not rated yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete place" })).toBeNull();
  expect(screen.getAllByRole("link", { name: /Window seat/ })).toHaveLength(3);
  await press("Show more (1)");
  expect(screen.getAllByRole("link", { name: /Window seat/ })).toHaveLength(4);

  await press("5 stars", "radio");
  await screen.findByLabelText("Taste match 50%");
  await sync();
  expect((await ben.records("rating")).map(({ stars }) => stars).sort()).toEqual([3, 5]);
});

test("a rename outlasts leaving the form, and keeps the partner's change of category", async () => {
  const { ben, sync, arranged: id } = await openEmptyPlace();
  await press("Edit place");
  await type("Place name", "Brisa Nova");
  await press("Close");
  await ben.put("place", { category: "bar" }, id);
  await press("Edit place");
  await screen.findByDisplayValue("Brisa Nova");
  await press("Save");
  await screen.findByRole("heading", { name: "Brisa Nova" });
  await sync();
  expect(await ben.records("place")).toMatchObject([{ name: "Brisa Nova", category: "bar" }]);
});

test("an empty place is deleted after a question", async () => {
  const { ben, sync } = await openEmptyPlace();
  await press("Delete place");
  await press("Delete");
  await screen.findByText("No places yet — record your first date.");
  await sync();
  expect(await ben.records("place")).toEqual([]);
});

test("a memory that arrives during the question keeps the place", async () => {
  const { ben, sync } = await openEmptyPlace();
  await press("Delete place");
  await sampleMemory(ben);
  await sync();
  await press("Delete");
  expect(await screen.findByText("This place has a memory now, so it stays.")).toBeOnTheScreen();
});

test("a place that the partner deleted says so", async () => {
  const { ben, sync, arranged: id } = await openEmptyPlace();
  await ben.remove("place", id);
  await sync();
  expect(await screen.findByText("This place is gone")).toBeOnTheScreen();
});
