import notifee, { AuthorizationStatus } from "@notifee/react-native";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";

import { closeApp, press, renderApp, renderPairedApp, type } from "./support/renderApp";

const openSettings = (options = {}) => renderPairedApp({ url: "/settings", ...options });
const heading = (name) => screen.findByRole("heading", { name });
const meOf = (user) => user.call("GET", "/me");
const TOGGLES = ["Calendar changes", "Comments", "Reminders", "Special days", "Hidden notes"];
// By label: the test library knows only iOS's switch by its role.
const flipOff = (label) => fireEvent(screen.getByLabelText(label), "valueChange", false);
const togglesOn = () =>
  TOGGLES.filter((label) => {
    const { on, value } = screen.getByLabelText(label).props;
    return on ?? value;
  });
const sentFields = ({ requests }) =>
  requests
    .filter(({ method, path }) => method === "POST" && path === "/sync")
    .flatMap(({ data }) => JSON.parse(data).changes.map(({ fields }) => fields));

test("a bad nickname is refused beside its field, and a good one is all that is sent", async () => {
  const app = await openSettings();
  await type("Your nickname", "   ");
  await press("Save profile");
  await screen.findByText(/^The nickname/);

  await type("Your nickname", " Aninhas ");
  await press("Save profile");
  await screen.findByText("Profile saved.");
  await app.sync();
  expect(sentFields(app)).toEqual([{ nickname: "Aninhas" }]);
  expect((await meOf(app.ben)).partner.nickname).toBe("Aninhas");
  expect(screen.queryByRole("button", { name: "Save profile" })).toBeNull();
});

test("an unsaved nickname survives a restart until it is discarded", async () => {
  await openSettings();
  await type("Your nickname", "Aninhas");
  await closeApp();
  await renderApp({ url: "/settings" });
  expect(await screen.findByLabelText("Your nickname")).toHaveDisplayValue("Aninhas");
  await press("Discard changes");
  expect(screen.getByLabelText("Your nickname")).toHaveDisplayValue("Ana");
});

test("toggles flipped offline go out one by one, and leave another device's alone", async () => {
  const app = await openSettings();
  app.switches.offline = true;
  expect(togglesOn()).toEqual(TOGGLES);
  flipOff("Comments");
  flipOff("Hidden notes");
  await waitFor(() => expect(togglesOn()).toHaveLength(3));
  await app.ana.put("user", { notifPrefs: { reminders: false } }, app.ana.id);

  app.switches.offline = false;
  await app.sync();
  expect(sentFields(app)).toEqual([
    { notifPrefs: { comments: false } },
    { notifPrefs: { notes: false } },
  ]);
  expect(togglesOn()).toEqual(["Calendar changes", "Special days"]);
});

test("a toggle that can't be stored says so, and stays as it was", async () => {
  let storage;
  await openSettings({
    prepare: ({ device }) => (storage = device.storage = { ...device.storage }),
  });
  jest.spyOn(storage, "write").mockRejectedValue(new Error("The disk is full."));
  flipOff("Comments");
  await screen.findByText(/Couldn't save/);
  expect(togglesOn()).toEqual(TOGGLES);
});

test("denied notifications lead to the system's settings, and the banner goes on return", async () => {
  const settings = await notifee.getNotificationSettings();
  const permit = (authorizationStatus) =>
    jest
      .mocked(notifee.getNotificationSettings)
      .mockResolvedValue({ ...settings, authorizationStatus });
  const listeners = jest.mocked(AppState.addEventListener);
  listeners.mockClear();
  jest.mocked(Linking.openSettings).mockResolvedValue();
  permit(AuthorizationStatus.DENIED);
  await openSettings();
  await press("Open system settings");
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  permit(AuthorizationStatus.AUTHORIZED);
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  await act(async () => listeners.mock.calls.forEach(([, listener]) => listener("active")));
  await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull());
});

test("the special days are a tap away", async () => {
  const app = await openSettings();
  await press(/^Special days/);
  await waitFor(() => expect(app.pathname()).toBe("/special-days"));
});

test("unpairing needs a connection and a yes, then clears reminders and says what is kept", async () => {
  const app = await openSettings();
  app.switches.offline = true;
  await press(/^Unpair from Ben/);
  await screen.findByText(/Unpairing needs a connection/);

  app.switches.offline = false;
  await press(/^Unpair from Ben/);
  await press("Stay paired");
  expect((await meOf(app.ben)).couple).not.toBeNull();

  jest.mocked(notifee.cancelAllNotifications).mockClear();
  await press(/^Unpair from Ben/);
  await press("Unpair");
  await screen.findByText(/Your journal is kept until/);
  expect((await meOf(app.ben)).couple).toBeNull();
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();

  await app.ben.call("DELETE", "/me", { password: app.ben.password });
  await waitFor(() => expect(screen.queryByText(/Your journal is kept until/)).toBeNull());
});

test("deleting the account takes the right password, and warns of the partner's loss", async () => {
  // The revocation then arrives ahead of the reply, as it can on a slow link.
  const slowReply = ({ device }) => {
    const { adapter } = device.network;
    device.network.adapter = async (config) => {
      const reply = await adapter(config);
      if (config.method === "delete") await screen.findByRole("button", { name: "Sign in" });
      return reply;
    };
  };
  const app = await openSettings({ prepare: slowReply });
  await press(/^Delete account/);
  await press("Delete my account");
  await screen.findByText(/^The password/);

  await type("Password", "not the one");
  await press("Delete my account");
  await heading("Delete your account?");
  screen.getByText(/Ben loses the journal too.* This can't be undone\./);
  await press("Delete for good");
  await screen.findByText("That password is wrong.");

  await type("Password", app.ana.password);
  await press("Delete my account");
  await press("Delete for good");
  await screen.findByText("Your account is deleted.");
  expect(screen.queryByText(/You were signed out/)).toBeNull();
  expect(screen.getByText(/Ask whoever runs your Date\sRecord server/)).toBeOnTheScreen();
  expect(await meOf(app.ben)).toMatchObject({ couple: null, restorable: [] });
});

test("Back from Delete account leads to Pairing if the partner left meanwhile", async () => {
  const app = await openSettings();
  await press(/^Delete account/);
  await heading("This can't be undone");
  await app.ben.call("POST", "/pair/leave", {});
  await screen.findByText(/your former partner loses it too/);
  await press("Back");
  expect(await heading("Find each other")).toBeOnTheScreen();
});
