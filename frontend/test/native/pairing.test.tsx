import { act, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "node:crypto";
import { Share } from "react-native";

import { PASSWORD, signUpUser } from "../support/apiUser";
import { press, renderApp, STAND_IN_URL, type } from "./support/renderApp";

const EMPTY_MAP = "No places yet — record your first date.";

const shownCode = async () => (await screen.findByTestId("pair-code")).props.children;

async function openPairing(prepare = undefined) {
  const [ana, ben] = await Promise.all(
    ["Ana", "Ben"].map((name) => signUpUser(STAND_IN_URL, name)),
  );
  return { ana, ben, ...(await renderApp({ user: ana, prepare })) };
}

test("Sign up names what is wrong with each field, then leads to Pairing", async () => {
  const app = await renderApp();
  await press("New here? Sign up");
  await type("E-mail", "ana");
  await type("Password", "short");
  await press("Create account");
  expect(screen.getByText("That doesn't look like an e-mail address.")).toBeOnTheScreen();
  expect(screen.getByText("The password needs at least 8 characters.")).toBeOnTheScreen();

  await type("E-mail", `${randomUUID()}@example.com`);
  await type("Password", PASSWORD);
  await press("Create account");
  expect(await shownCode()).toMatch(/^\w{6}$/);
  expect(app.pathname()).toBe("/pairing");
});

test("Sign in keeps what was typed after a refusal", async () => {
  const ana = await signUpUser(STAND_IN_URL, "Ana");
  await renderApp();
  await type("E-mail", ` ${ana.email.toUpperCase()} `);
  await type("Password", "not the password");
  await press("Sign in");
  await screen.findByText("The e-mail address or the password is wrong.");

  await type("Password", ana.password);
  await press("Sign in");
  await shownCode();
  expect(screen.getByLabelText("Your nickname")).toHaveDisplayValue("Ana");
});

test("the code can be copied and shared, and the inviter moves on when it is used", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const { ben } = await openPairing();
  const code = await shownCode();
  await press("Copy");
  await press("Share");
  expect(setStringAsync).toHaveBeenLastCalledWith(code);
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(code) });

  await act(() => ben.call("POST", "/pair/join", { code }));
  expect(await screen.findByText(EMPTY_MAP)).toBeOnTheScreen();
});

test("a nickname that had not reached the server when the partner joined still counts", async () => {
  const { ben, switches } = await openPairing();
  const code = await shownCode();
  Object.assign(switches, { refuseWith: 503, only: ({ path }) => path === "/pair/code" });
  await type("Your nickname", "Aninhas");
  await act(() => ben.call("POST", "/pair/join", { code }));

  await screen.findByText(EMPTY_MAP);
  await waitFor(async () =>
    expect((await ben.call("GET", "/me")).partner.nickname).toBe("Aninhas"),
  );
});

test("joining refuses an unknown code and one's own, then takes the partner's as typed", async () => {
  const { ben } = await openPairing();
  await type("Your partner's code", "000000");
  await press("Join");
  await screen.findByText(/We don't know that code/);
  await type("Your partner's code", await shownCode());
  await press("Join");
  await screen.findByText(/That's your own code/);

  const { code } = await act(() => ben.call("POST", "/pair/code", {}));
  await type("Your partner's code", ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
  await press("Join");
  expect(await screen.findByText(EMPTY_MAP)).toBeOnTheScreen();
});

test("without a connection there is no code, and a way to try again", async () => {
  const { switches } = await openPairing(({ switches }) =>
    Object.assign(switches, { offline: true, only: ({ path }) => path === "/pair/code" }),
  );
  await screen.findByText(/Can't reach the server/);
  switches.offline = false;
  await press("Try again");

  expect(await shownCode()).toMatch(/^\w{6}$/);
});
