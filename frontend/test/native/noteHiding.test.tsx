import { act, screen, waitFor } from "@testing-library/react-native";

import { addCafe, SPOT, southOfSpot, WORDS } from "../support/noteScene";
import { giveFix, PERMISSIONS, phone, resetPhone, shiftClock } from "./support/phoneLocation";
import { closeApp, press, renderApp, renderPairedApp, type } from "./support/renderApp";

jest.mock("expo-location", () => jest.requireActual("./support/phoneLocation").expoLocation);
beforeEach(resetPhone);

const NOT_SURE = /Your position isn't sure enough yet/;

async function write({ title, body } = WORDS) {
  await type("Title", title);
  await type("Your note", body);
}

const renderFormAtCafe = () =>
  renderPairedApp({ arrange: ({ ana }) => addCafe(ana), url: (id) => `/note/new?placeId=${id}` });

test("hiding here waits for a fix as good as opening needs, and shows it settle", async () => {
  const { ben } = await renderPairedApp({ url: "/note/new" });
  await write();
  await giveFix(southOfSpot(300, 140));
  expect(screen.getByText("Accurate to 140 m · needs 50 m")).toBeOnTheScreen();
  await press("Seal and hide");
  await screen.findByText(NOT_SURE);

  await giveFix(southOfSpot(0, 9));
  expect(screen.getByText("Accurate to 9 m")).toBeOnTheScreen();
  expect(screen.queryByText(NOT_SURE)).toBeNull();
  await press("Seal and hide");
  await screen.findByText("Sealed until Ben gets there.");
  expect(await ben.records("note")).toMatchObject([{ ...SPOT, placeName: "A hidden spot" }]);
  expect(phone.watches.size).toBe(0);
});

test("a fix that has gone quiet no longer hides a note", async () => {
  await renderPairedApp({ url: "/note/new" });
  await write();
  await giveFix(southOfSpot(0));
  shiftClock(31_000);
  await screen.findByText("No position yet");
  await press("Seal and hide");
  await screen.findByText(NOT_SURE);
});

test("a saved place needs no location, and the form says what the partner sees", async () => {
  phone.permission = PERMISSIONS.denied;
  const { ben, arranged } = await renderFormAtCafe();
  await screen.findByText(/Ben will see the pin and the name “Café Brisa” at once/);
  await write({ title: " ", body: "💌".repeat(1001) });
  await press("Seal and hide");
  await screen.findByText("The title can't be empty.");
  expect(screen.getByText("The note can be at most 1000 characters.")).toBeOnTheScreen();

  await write({ title: "Look up", body: "💌".repeat(1000) });
  expect(screen.getByText("1,000 / 1,000")).toBeOnTheScreen();
  await press("Seal and hide");
  await screen.findByText("Hidden");
  expect(await ben.records("note")).toMatchObject([{ placeId: arranged }]);
});

test("the current position is offered only when the place's pin is a little off", async () => {
  const { ben } = await renderFormAtCafe();
  await write();
  for (const metres of [10, 900]) {
    await giveFix(southOfSpot(metres));
    expect(screen.getByText(`${metres} m from here`)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Use my position" })).toBeNull();
  }
  await giveFix(southOfSpot(140));
  await press("Use my position");
  await press("Seal and hide");
  await screen.findByText("Hidden");
  expect(await ben.records("note")).toMatchObject([
    { placeId: null, lat: southOfSpot(140).latitude },
  ]);
});

test("a place deleted under the form is never swapped for the current position", async () => {
  const { ben, arranged } = await renderFormAtCafe();
  await write();
  await giveFix(southOfSpot(900));
  await act(() => ben.remove("place", arranged));
  await screen.findByText("That place was deleted");
  await press("Seal and hide");
  await screen.findByText(/no longer in your journal/);
  expect(screen.getByLabelText("Your note")).toHaveDisplayValue(WORDS.body);
});

test("a half-written note survives a killed app, and is discarded only on a yes", async () => {
  await renderFormAtCafe();
  await write();
  await closeApp();
  await renderApp({ url: "/notes" });
  await press("Hidden by me", "radio");
  await press(/Draft/);
  expect(await screen.findByLabelText("Your note")).toHaveDisplayValue(WORDS.body);

  await press("Discard draft");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue(WORDS.title);
  await press("Discard");
  await waitFor(() => expect(screen.getByLabelText("Title")).toHaveDisplayValue(""));
});
