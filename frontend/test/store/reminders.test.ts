import { expect, test, vi } from "vitest";

import { thisDevice } from "@/services/thisDevice";
import { reviseEntry } from "@/store/actions/calendar";
import { appJournal, catchUp } from "@/store/appJournal";
import { amendment, deletion } from "@/store/edits";
import { selectMe } from "@/store/view/people";

import { dinner, standIn } from "./phones";

vi.mock("@/services/thisDevice", () => ({ thisDevice: vi.fn() }));

const backend = standIn();
const HOUR = 3_600_000;
const withLead = (fields = {}) => dinner({ reminderLeadMin: 60, ...fields });
const MET = { kind: "custom", title: "We met", date: "2031-06-01", repeatsYearly: false };

const held = (phone) =>
  [...phone.seen.reminders.values()].map(({ date }) => date.toISOString().slice(0, 16)).sort();

/** Lets the app's own timer run, and gives the times that the device then holds. */
async function times(phone, afterMs = 1000) {
  phone.advance(afterMs);
  await new Promise((resolve) => setImmediate(resolve));
  return held(phone);
}

async function synced(phone) {
  await phone.journal.sync();
  return times(phone);
}

const travelTo = (phone, time) => phone.advance(Date.parse(time) - phone.device.clock.now());

test("a reminder follows the partner's move and delete", async () => {
  const { ben, phone } = await backend.couple();
  const id = await ben.put("entry", withLead());
  expect(await synced(phone)).toEqual(["2031-05-20T17:00"]);
  await ben.put("entry", dinner({ start: "2031-05-20T20:00:00.000Z" }), id);
  expect(await synced(phone)).toEqual(["2031-05-20T19:00"]);
  await ben.put("entry", { title: "Ramen" }, id);
  await synced(phone);
  expect([...phone.seen.reminders.values()]).toMatchObject([
    { body: expect.stringMatching(/^Today at .*: Ramen$/), data: { route: `/entry/${id}` } },
  ]);
  await ben.remove("entry", id);
  expect(await synced(phone)).toEqual([]);
});

test("no reminder remains for an entry edited offline and deleted by the partner", async () => {
  const { ben, phone } = await backend.couple();
  const id = await ben.put("entry", withLead());
  await synced(phone);
  phone.switches.offline = true;
  await reviseEntry(phone.space(), phone.all("entry")[0], { reminderLeadMin: 10 }, "UTC");
  expect(phone.queue()[0].changes[0].fields).toEqual({ reminderLeadMin: 10 });
  expect(await times(phone)).toEqual(["2031-05-20T17:50"]);

  await ben.remove("entry", id);
  phone.switches.offline = false;
  expect(await synced(phone)).toEqual([]);
});

test("a background run sets the partner's reminder before it ends, with no timer", async () => {
  const { ben, phone } = await backend.couple();
  await phone.journal.stop();
  await ben.put("entry", withLead());
  vi.mocked(thisDevice).mockReturnValue(phone.device);
  await catchUp();
  await appJournal().stop();
  expect(held(phone)).toEqual(["2031-05-20T17:00"]);
});

test("a save doesn't wait for reminders, and only the difference reaches the device", async () => {
  const { phone } = await backend.couple();
  const schedule = vi.spyOn(phone.device.notifier, "schedule");
  const cancel = vi.spyOn(phone.device.notifier, "cancel");
  await phone.create("entry", withLead());
  expect(held(phone)).toEqual([]);
  await synced(phone);
  await phone.create("specialDay", MET);
  expect(await synced(phone)).toHaveLength(2);
  expect(schedule).toHaveBeenCalledTimes(2);
  expect(cancel).not.toHaveBeenCalled();
});

test("of 500 future entries the nearest 50 are held, and refilled as they fire", async () => {
  const { phone } = await backend.couple();
  const startOf = (index) => new Date(Date.parse("2031-05-20T18:00Z") + index * HOUR).toISOString();
  const entries = Array.from({ length: 500 }, (_, index) => {
    const start = startOf((index * 7) % 500);
    return { type: "entry", id: `entry-${index}`, ...withLead({ start, end: start }) };
  });
  const fifty = (first) => Array.from({ length: 50 }, (_, i) => startOf(first + i).slice(0, 16));
  phone.space().receive(entries);
  expect(await times(phone)).toEqual(fifty(-1));

  const [fired] = phone.seen.reminders.keys();
  phone.seen.reminders.delete(fired);
  travelTo(phone, "2031-05-20T17:01Z");
  expect(await times(phone)).toEqual(fifty(0));
});

test("each toggle takes back, and brings back, its own kind", async () => {
  const { phone } = await backend.couple();
  await phone.create("entry", withLead());
  await phone.create("specialDay", MET);
  async function toggle(notifPrefs) {
    await phone.space().save({ edits: [amendment(selectMe(phone.state()), { notifPrefs })] });
    return times(phone);
  }
  expect(await toggle({ reminders: false })).toEqual(["2031-06-01T09:00"]);
  expect(await toggle({ specialDays: false })).toEqual([]);
  expect(await toggle({ reminders: true })).toEqual(["2031-05-20T17:00"]);
});

test("a new zone moves the mornings, on resume or within the minute", async () => {
  const { phone } = await backend.couple();
  await phone.create("specialDay", MET);
  await synced(phone);
  phone.device.clock.zone = () => "Asia/Seoul";
  phone.journal.wake();
  expect(await times(phone, 0)).toEqual(["2031-06-01T00:00"]);
  await synced(phone);
  phone.device.clock.zone = () => "America/Los_Angeles";
  expect(await times(phone, 60_000)).toEqual(["2031-06-01T16:00"]);
});

test("a reminder that is only late stays, unless its entry goes", async () => {
  const { phone } = await backend.couple();
  await phone.create("entry", withLead());
  await synced(phone);
  travelTo(phone, "2031-05-20T17:20Z");
  await phone.restart();
  expect(await synced(phone)).toEqual(["2031-05-20T17:00"]);
  await phone.space().save({ edits: [deletion(phone.all("entry")[0])] });
  expect(await times(phone)).toEqual([]);
});

test("an unreadable cache cancels nothing, and what is saved meanwhile still reminds", async () => {
  const { phone } = await backend.couple();
  await phone.create("entry", withLead());
  await synced(phone);
  phone.switches.offline = true;
  phone.faults.read = (key) => key.startsWith("cache/");
  await phone.restart();
  expect(phone.all("entry")).toEqual([]);
  await phone.create("specialDay", MET);
  expect(await times(phone)).toEqual(["2031-05-20T17:00", "2031-06-01T09:00"]);
  await phone.space().save({ edits: [deletion(phone.all("specialDay")[0])] });
  expect(await times(phone)).toEqual(["2031-05-20T17:00"]);
});

test("a reminder that the device refuses costs no other, and is tried again", async () => {
  const { phone } = await backend.couple();
  await phone.create("entry", withLead());
  await phone.create("specialDay", MET);
  vi.spyOn(phone.device.notifier, "schedule").mockRejectedValueOnce(new Error("Refused"));
  expect(await synced(phone)).toEqual(["2031-06-01T09:00"]);
  expect(await times(phone, 60_000)).toHaveLength(2);
});

test("signing out clears every reminder, also one that was on its way", async () => {
  const { phone } = await backend.couple();
  await phone.create("specialDay", MET);
  expect(await synced(phone)).toHaveLength(1);

  const { schedule } = phone.device.notifier;
  let arrive;
  const slow = new Promise((resolve) => (arrive = resolve));
  phone.device.notifier.schedule = (id, ...rest) => slow.then(() => schedule(id, ...rest));
  await phone.create("entry", withLead());
  await times(phone);
  const signedOut = phone.journal.signOut();
  setTimeout(arrive, 50);
  await Promise.all([signedOut, slow]);
  expect(await times(phone)).toEqual([]);
});
