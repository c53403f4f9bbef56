import notifee, { AlarmType, EventType, TriggerType } from "@notifee/react-native";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { fakeAlarms, moveToZone, setClock } from "./support/alarms";
import { press, renderPairedApp } from "./support/renderApp";

const DINNER = {
  title: "Dinner",
  start: "2031-05-20T17:00:00.000Z",
  end: "2031-05-20T19:00:00.000Z",
  allDay: false,
  isAppointment: true,
  reminderLeadMin: 60,
};
// 09:00, 09:00 and 17:00 in Lisbon.
const TIMES = ["2031-05-19T08:00:00.000Z", "2031-05-20T08:00:00.000Z", "2031-05-20T16:00:00.000Z"];
const onEvent = jest.mocked(notifee.onForegroundEvent).mock.calls[0][0];
const tap = (notification) =>
  act(async () => onEvent({ type: EventType.PRESS, detail: { notification } }));
const withDinner = () => renderPairedApp({ arrange: ({ ben }) => ben.put("entry", DINNER) });
const onAndroid = (type) => (Platform.OS === "android" ? { alarmManager: { type } } : {});

let restoreClock;
beforeEach(() => {
  moveToZone("Europe/Lisbon");
  restoreClock = setClock("2031-05-19T08:00+01:00");
});
afterEach(() => restoreClock());

test("check 10: from 08:00 the day before, Notifee is given three reminders", async () => {
  const alarms = fakeAlarms();
  const app = await withDinner();
  await waitFor(() => expect(alarms.times()).toEqual(TIMES));

  expect(jest.mocked(notifee.createTriggerNotification).mock.calls).toEqual(
    TIMES.map((time, index) => [
      expect.objectContaining({
        id: `${app.arranged}@${Date.parse(time)}`,
        body: expect.stringMatching(`^${index ? "Today" : "Tomorrow"} at (18:00|6:00.PM): Dinner$`),
        android: { channelId: "reminders", pressAction: { id: "default" } },
      }),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.parse(time),
        ...onAndroid(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE),
      },
    ]),
  );
  await tap(alarms.held()[0].notification);
  await screen.findByRole("heading", { name: "Dinner" });
  expect(app.pathname()).toBe(`/entry/${app.arranged}`);
});

test("check 10: from 10:00, two", async () => {
  restoreClock = setClock("2031-05-19T10:00+01:00");
  const alarms = fakeAlarms();
  await withDinner();
  await waitFor(() => expect(alarms.times()).toEqual(TIMES.slice(1)));
  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(2);
});

test("where exact alarms are refused, inexact ones are set; signing out clears them", async () => {
  const alarms = fakeAlarms({ exactAllowed: false });
  const { journal } = await withDinner();
  await waitFor(() => expect(alarms.times()).toEqual(TIMES));
  expect(alarms.held()[0].trigger).toMatchObject(onAndroid(AlarmType.SET_AND_ALLOW_WHILE_IDLE));

  await act(journal.signOut);
  expect(alarms.times()).toEqual([]);
});

test("in a new zone the mornings move, and the lead is set again for the same instant", async () => {
  const alarms = fakeAlarms();
  const { journal } = await withDinner();
  await waitFor(() => expect(alarms.times()).toEqual(TIMES));

  moveToZone("America/New_York");
  journal.wake();
  await waitFor(() => expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(6));
  expect(alarms.times()).toEqual([
    "2031-05-19T13:00:00.000Z",
    "2031-05-20T13:00:00.000Z",
    TIMES[2],
  ]);
});

test("a tap on a special day's reminder opens that day, and the tab then opens on today", async () => {
  const alarms = fakeAlarms();
  const met = { kind: "custom", title: "We met", date: "2031-07-04", repeatsYearly: false };
  await renderPairedApp({ arrange: ({ ben }) => ben.put("specialDay", met) });
  await waitFor(() => expect(alarms.times()).toEqual(["2031-07-04T08:00:00.000Z"]));

  await tap(alarms.held()[0].notification);
  expect(await screen.findByRole("radio", { name: /July.*1 special day/ })).toBeChecked();
  await press("Album", "tab");
  await press("Calendar", "tab");
  expect(await screen.findByRole("radio", { name: /^Today/ })).toBeChecked();
});

test("the partner's entry is shown once, and a tap opens it", async () => {
  const display = jest.mocked(notifee.displayNotification).mockClear();
  const { ben, sync } = await renderPairedApp();
  await ben.put("entry", DINNER);
  await sync();
  await sync();
  expect(display.mock.calls).toMatchObject([[{ body: "Ben added “Dinner” to your calendar" }]]);

  await tap(display.mock.calls[0][0]);
  expect(await screen.findByText("Added by Ben")).toBeOnTheScreen();
});
