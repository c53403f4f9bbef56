import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { Platform } from "react-native";

import { googlePlay } from "./support/googlePlay";
import { CLIENT_IDS, identityToken, startBackendFor } from "./support/platformSignIn";
import { closeApp, press, renderApp } from "./support/renderApp";

// Only the native halves are replaced, so each library's own JavaScript runs.
const mockApple = { request: jest.fn() };
jest.mock("expo-apple-authentication/build/ExpoAppleAuthentication", () => ({
  isAvailableAsync: async () => true,
  requestAsync: (options) => mockApple.request(options),
}));

const apple = {
  provider: "apple",
  name: "Apple",
  sheet: mockApple.request,
  cancelCode: "ERR_REQUEST_CANCELED",
  setBuildCanDoIt: (canDoIt) => (process.env.EXPO_PUBLIC_APPLE_SIGN_IN = canDoIt ? "1" : ""),
  answer: (claims, { nonce }) => ({
    user: claims.sub,
    authorizationCode: "code",
    identityToken: identityToken("apple", { aud: CLIENT_IDS.apple, nonce, ...claims }),
  }),
};
const google = {
  provider: "google",
  name: "Google",
  sheet: googlePlay.signIn,
  cancelCode: "12501",
  setBuildCanDoIt: (canDoIt) =>
    (process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = canDoIt ? CLIENT_IDS.google : ""),
  answer: (claims) => ({
    idToken: identityToken("google", {
      aud: googlePlay.configure.mock.lastCall[0].webClientId,
      ...claims,
    }),
  }),
};
const platform = Platform.OS === "ios" ? apple : google;

const BUTTON = "platform-sign-in";
const answerWith = (claims) =>
  platform.sheet.mockImplementationOnce(async (options) => platform.answer(claims, options));
const failWith = (code) =>
  platform.sheet.mockRejectedValueOnce(Object.assign(new Error("Native words"), { code }));
const heading = (name) => screen.findByRole("heading", { name });
const paths = (app) => app.requests.map(({ path }) => path);

async function pressPlatformButton() {
  const button = await screen.findByTestId(BUTTON);
  await act(async () => fireEvent.press(button));
}

let backend;
beforeAll(async () => void (backend = await startBackendFor(platform.provider)));
afterAll(() => backend.stop());
beforeEach(() => {
  platform.sheet.mockReset();
  platform.setBuildCanDoIt(true);
});

test("signing up and signing in later reach the same account", async () => {
  const sub = randomUUID();
  const ids = [];
  for (const url of ["/sign-up", "/sign-in"]) {
    const { journal } = await renderApp({ url, server: backend.url });
    answerWith({ sub });
    await pressPlatformButton();
    await heading("Find each other");
    const { user } = journal.store.getState().session as any;
    expect(user).toMatchObject({ provider: platform.provider, email: null });
    ids.push(user.id);
    await act(journal.signOut);
    await closeApp();
  }
  expect(ids[0]).toBe(ids[1]);
});

test("there is no button unless the server lists the platform and the build can do it", async () => {
  const unlisted = await renderApp();
  await waitFor(() => expect(paths(unlisted)).toContain("/health"));
  await act(unlisted.journal.health);
  expect(screen.queryByTestId(BUTTON)).toBeNull();
  await closeApp();

  platform.setBuildCanDoIt(false);
  const unable = await renderApp({ server: backend.url });
  await act(unable.journal.health);
  await act(unable.journal.health);
  expect(screen.queryByTestId(BUTTON)).toBeNull();
});

test("an app that starts offline gets the button when the connection returns", async () => {
  const app = await renderApp({
    server: backend.url,
    prepare: ({ switches }) => (switches.offline = true),
  });
  expect(screen.queryByTestId(BUTTON)).toBeNull();
  app.switches.offline = false;
  expect(await screen.findByTestId(BUTTON)).toBeOnTheScreen();
});

test("backing out is silent, while a failure, a refusal and no connection are each told", async () => {
  const app = await renderApp({ server: backend.url });
  failWith(platform.cancelCode);
  await pressPlatformButton();
  await screen.findByTestId(BUTTON);
  expect(screen.queryByText(/couldn't confirm/)).toBeNull();
  expect(paths(app)).not.toContain("/auth/signin");

  failWith("SOMETHING_ELSE");
  await pressPlatformButton();
  await screen.findByText(`${platform.name} couldn't confirm who you are. Please try again.`);

  answerWith({ sub: randomUUID(), aud: "another.app" });
  await pressPlatformButton();
  await screen.findByText("That sign-in was not accepted.");

  app.switches.offline = true;
  answerWith({ sub: randomUUID() });
  await pressPlatformButton();
  await screen.findByText(/Can't reach the server/);
  expect(app.pathname()).toBe("/sign-in");
});

if (platform === apple) {
  test("a token made for another attempt is refused", async () => {
    await renderApp({ server: backend.url });
    failWith(apple.cancelCode);
    await pressPlatformButton();
    answerWith({ sub: randomUUID(), nonce: apple.sheet.mock.lastCall[0].nonce });
    await pressPlatformButton();
    expect(await screen.findByText("That sign-in was not accepted.")).toBeOnTheScreen();
  });
} else {
  test("a phone without Play services is told what it needs", async () => {
    await renderApp({ server: backend.url });
    googlePlay.playServicesAvailable.mockRejectedValueOnce({ code: "PLAY_SERVICES_NOT_AVAILABLE" });
    await pressPlatformButton();
    expect(await screen.findByText(/needs Google Play services/)).toBeOnTheScreen();
  });
}

test("deleting the account asks the platform again, and takes only the same person", async () => {
  const sub = randomUUID();
  const app = await renderApp({ server: backend.url });
  answerWith({ sub });
  await pressPlatformButton();
  await press("Delete account");
  await screen.findByText(`${platform.name} will ask you to confirm that it's you.`);
  expect(screen.queryByLabelText("Password")).toBeNull();
  async function confirmDeleting() {
    await press("Delete my account");
    await press("Delete for good");
  }

  failWith(platform.cancelCode);
  await confirmDeleting();
  expect(app.requests.filter(({ method }) => method === "DELETE")).toEqual([]);

  answerWith({ sub: randomUUID() });
  await confirmDeleting();
  await screen.findByText("Sign in again with the account that you want to delete.");

  answerWith({ sub });
  await confirmDeleting();
  await screen.findByText("Your account is deleted.");
  expect(app.pathname()).toBe("/sign-in");
});
