import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { Linking } from "react-native";

import { hideAtCafe } from "../support/noteScene";
import { BRISA, sampleMemory } from "../support/sampleMemory";
import { pictureBytes } from "./support/photoPickers";
import { press, renderPairedApp, type } from "./support/renderApp";

const DAY = "2031-05-20";
const PICNIC = { title: "Picnic", start: DAY, end: DAY, allDay: true };

const go = (address) => act(async () => router.navigate(address));

/** Makes the next save wait. Gives the function that lets it end. */
function holdSave({ journal }) {
  const space = journal.space();
  const { save } = space;
  const held = jest.spyOn(space, "save");
  let release;
  const released = new Promise((resolve) => (release = resolve));
  held.mockImplementationOnce((work) => released.then(() => save(work)));
  return () =>
    act(async () => {
      release();
      await held.mock.results[0].value;
    });
}

const withPlace = (address) => async (ana) => address + (await ana.put("place", BRISA));
const withEntry = async (ana) => `/entry/${await ana.put("entry", PICNIC)}/edit`;
const withMemory = async (ana) => `/memory/${(await sampleMemory(ana)).memoryId}`;
const withNote = async (ana) => `/note/${await hideAtCafe(ana)}`;

const SAVES = [
  ["a new memory", withPlace("/memory/new?placeId="), [...Array(4).fill("Next"), "Save memory"]],
  ["a new note", withPlace("/note/new?placeId="), ["Seal and hide"], "Look up"],
  ["a new entry", () => "/entry/new", ["Save"], "Picnic"],
  ["an edited entry", withEntry, ["Save"], "Lunch"],
  ["a deleted entry", withEntry, ["Delete entry", "Delete"]],
  ["a deleted memory", withMemory, ["Delete memory", "Delete"]],
  ["a deleted note", withNote, ["Delete note", "Delete"]],
  ["a deleted place", withPlace("/place/"), ["Delete place", "Delete"]],
];

describe.each(["closed", "covered"])("a screen that is %s during a slow save", (fate) => {
  test.each(SAVES.map(([name, open, buttons, title]) => ({ name, open, buttons, title })))(
    "of $name goes, and takes no other with it",
    async ({ open, buttons, title }) => {
      const app = await renderPairedApp({ url: "/album", arrange: ({ ana }) => open(ana) });
      await go(app.arranged);
      if (title) await type("Title", title);
      const finish = holdSave(app);
      for (const name of buttons) await press(name);

      if (fate === "closed") await act(async () => router.back());
      await go("/special-days");
      await finish();
      expect(app.pathname()).toBe("/special-days");
      await press("Back");
      expect(app.pathname()).toBe("/album");
    },
  );
});

test("a list of places or a photo left open doesn't hide the screen that opens next", async () => {
  const { arranged } = await renderPairedApp({
    url: "/entry/new",
    arrange: ({ ana }) => sampleMemory(ana, { photos: [Buffer.from(pictureBytes())] }),
  });
  await press(/^Place:/);
  await screen.findByText("Your places");
  await go(`/memory/${arranged.memoryId}`);
  expect(screen.queryByText("Your places")).toBeNull();

  await press("Open photo 1");
  await screen.findByLabelText("Close the photos");
  await go("/special-days");
  expect(screen.queryByLabelText("Close the photos", { includeHiddenElements: true })).toBeNull();
});

test("a form that a link opens in the running app lands on its record", async () => {
  const listen = jest.spyOn(Linking, "addEventListener");
  const app = await renderPairedApp({ url: "/album", arrange: ({ ana }) => withEntry(ana) });
  await act(async () => {
    for (const [, hear] of listen.mock.calls)
      await hear({ url: `https://x.example${app.arranged}` });
  });
  await type("Title", "Lunch");
  await press("Save");
  await waitFor(() => expect(app.pathname()).toBe(app.arranged.replace("/edit", "")));
});
