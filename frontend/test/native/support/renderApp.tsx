import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, cleanup, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { ExpoRoot } from "expo-router";
import { store as routerStore } from "expo-router/build/global-state/router-store";
import { getMockContext } from "expo-router/testing-library";
import { join } from "node:path";

import { thisDevice } from "@/services/thisDevice";
import { appJournal } from "@/store/appJournal";
import { createJournal } from "@/store/journal";

import { signUpCouple } from "../../support/apiUser";
import { switchedNetwork } from "../../support/transport";
import { keychain } from "./keychain";

jest.mock("@/store/appJournal", () => ({ appJournal: jest.fn() }));
process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
configure({ asyncUtilTimeout: 10_000 });

export const STAND_IN_URL = process.env.STAND_IN_URL;
const routes = getMockContext(join(__dirname, "../../../src/app"));
// Loaded up front: on a cold cache, compiling them would use up the first test's time.
routes.keys().forEach((file) => routes(file));

let running = null;

/** Ends the app as a kill would: what it stored on the phone stays for the next `renderApp`. */
export async function closeApp() {
  cleanup();
  await running?.stop();
  running = null;
}

afterEach(async () => {
  await closeApp();
  keychain.clear();
  await AsyncStorage.clear();
  for (const entry of new Directory(Paths.document).list()) entry.delete();
});

/**
 * Starts the real routes and store on the mocked phone, against the stand-in.
 * `user` is signed in first; `prepare` gets the device and the switches before anything runs.
 */
export async function renderApp({
  url = "/",
  user = undefined,
  prepare = undefined,
  server = STAND_IN_URL,
} = {}) {
  // A real server answers when it will, so React must not expect every update inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const wire = switchedNetwork(server, (uri) => Buffer.from(new File(uri).bytesSync()));
  const device = { ...thisDevice(), network: wire.network };
  prepare?.({ device, switches: wire.switches });
  const journal = (running = createJournal(device));
  jest.mocked(appJournal).mockReturnValue(journal);

  if (user) {
    await journal.start();
    await journal.signIn({ email: user.email, password: user.password });
    await journal.sync();
  }

  // Not `renderRouter`: it turns on fake timers, and the real backend lives in real time.
  render(<ExpoRoot context={routes} location={url} />);
  await screen.findAllByRole("heading");

  return {
    journal,
    switches: wire.switches,
    requests: wire.requests,
    pathname: () => routerStore.getRouteInfo().pathname,
    /** One round with the server, and the render that follows. */
    sync: () => act(journal.sync),
  };
}

/** A new couple, with the app signed in as Ana. `arrange` sets the scene first, through the API. */
export async function renderPairedApp({
  url = "/",
  arrange = undefined,
  prepare = undefined,
} = {}) {
  const couple = await signUpCouple(STAND_IN_URL);
  const arranged = await arrange?.(couple);
  const app = await renderApp({
    url: typeof url === "function" ? url(arranged) : url,
    user: couple.ana,
    prepare,
  });
  return { ...app, ...couple, arranged };
}

/** Waits for a control, then presses it. */
export async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Waits for a labelled field, then replaces its text. */
export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
