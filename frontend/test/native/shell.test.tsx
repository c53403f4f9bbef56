import { act, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "node:crypto";

import { creation } from "@/store/edits";
import * as notes from "@/store/view/notes";

import { secureStore } from "./support/keychain";
import { closeApp, press, renderApp, renderPairedApp } from "./support/renderApp";

const PLACE = { name: "Café Brisa", category: "cafe", lat: 41.147, lon: -8.611 };
const heading = (name) => screen.findByRole("heading", { name });

test("each of the five tabs opens, starting on the empty map", async () => {
  await renderPairedApp();
  expect(screen.getByText("No places yet — record your first date.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "New memory" })).toBeOnTheScreen();

  for (const name of ["Album", "Calendar", "Notes", "Settings", "Map"]) {
    await press(name, "tab");
    expect(await heading(name)).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name })).toBeSelected();
  }
});

test("the Notes tab counts a note that the partner hides", async () => {
  const { ben } = await renderPairedApp();
  await act(() => ben.put("note", { title: "Look up", body: "", lat: 41.147, lon: -8.611 }));

  expect(await screen.findByRole("tab", { name: "Notes, 1 waiting" })).toBeOnTheScreen();
});

test("a link into the journal survives a restart, and leads to Sign in once signed out", async () => {
  await renderPairedApp();
  await closeApp();
  await renderApp({ url: "/settings" });
  await press("Sign out");
  await screen.findByRole("button", { name: "Sign in" });

  await closeApp();
  const app = await renderApp({ url: "/settings" });
  expect(app.pathname()).toBe("/sign-in");
});

test("a revoked token returns to Sign in, which says why", async () => {
  const { journal, sync } = await renderPairedApp();
  await act(() => journal.space().api.signOut());
  await sync();

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test("offline, the strip counts unsent work and signing out asks first", async () => {
  const { journal, switches, ben } = await renderPairedApp({ url: "/settings" });
  switches.offline = true;
  await act(() => journal.space().save({ edits: [creation("place", randomUUID(), PLACE)] }));
  await screen.findByText("You're offline. 1 change waits to be sent.");
  await press("Sign out");
  await heading("Some changes aren't sent yet");
  await press("Cancel");

  switches.offline = false;
  await press("Reconnect");
  await waitFor(() => expect(screen.queryByText(/offline/)).toBeNull());
  expect(await ben.records("place")).toMatchObject([PLACE]);
});

test("online, the strip shows only for work that is slow to go out", async () => {
  const { journal, switches } = await renderPairedApp();
  Object.assign(switches, { delayMs: 4000, only: ({ method }) => method === "POST" });
  await act(() => journal.space().save({ edits: [creation("place", randomUUID(), PLACE)] }));
  expect(screen.queryByText(/to be sent/)).toBeNull();

  await screen.findByText("1 change waits to be sent.");
  await waitFor(() => expect(screen.queryByText(/to be sent/)).toBeNull());
});

test("a refused change keeps its words to copy, until they are discarded", async () => {
  const { journal } = await renderPairedApp();
  const orphan = { placeId: randomUUID(), visitDate: "2027-01-05", text: "Window seat." };
  await act(() => journal.space().save({ edits: [creation("memory", randomUUID(), orphan)] }));

  await screen.findByText("A memory couldn’t be saved");
  await press("Copy text");
  expect(setStringAsync).toHaveBeenLastCalledWith("Window seat.");
  await press("Discard");
  expect(screen.getByText("Window seat.", { includeHiddenElements: true })).toBeOnTheScreen();
  await press("Discard them");
  await waitFor(() => expect(screen.queryByText("Window seat.")).toBeNull());
});

test("unreadable storage is not taken for signed out, and can be retried", async () => {
  await renderPairedApp();
  await closeApp();
  secureStore.getItemAsync.mockRejectedValueOnce(new Error("The keychain is locked."));
  await renderApp();
  await heading("Can't open your journal");
  await press("Try again");

  expect(await heading("Map")).toBeOnTheScreen();
});

test("an unknown address offers the way home", async () => {
  await renderPairedApp({ url: "/no/such/page" });
  await press("Go to the start");

  expect(await heading("Map")).toBeOnTheScreen();
});

test("a screen that throws is caught, and can be tried again", async () => {
  const silenced = jest.spyOn(console, "error").mockImplementation(() => {});
  const broken = jest.spyOn(notes, "selectWaitingNoteCount").mockImplementation(() => {
    throw new Error("Broken on purpose");
  });
  await renderPairedApp();
  await heading("Something went wrong");
  broken.mockRestore();
  silenced.mockRestore();
  await press("Try again");

  expect(await heading("Map")).toBeOnTheScreen();
});
