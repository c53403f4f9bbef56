import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Platform } from "react-native";

import { moveToZone, setClock } from "./support/alarms";
import { closeApp, press, renderApp, renderPairedApp, type } from "./support/renderApp";

const CAFE = { name: "Café Brisa", category: "cafe", lat: 41.147, lon: -8.611 };
const DINNER = {
  title: "Dinner",
  start: "2031-05-20T09:00:00.000Z",
  end: "2031-05-20T11:00:00.000Z",
  allDay: false,
};
const openPicker = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
const toggle = (name, isOn) => fireEvent(screen.getByLabelText(name), "valueChange", isOn);
const atDinner = (path = "") =>
  renderPairedApp({
    arrange: ({ ben }) => ben.put("entry", DINNER),
    url: (id) => `/entry/${id}${path}`,
  });

/** Turns a field's picker to these digits. */
async function pick(label, digits) {
  const field = new RegExp(`^${label}:`);
  await press(field);
  const picker =
    Platform.OS === "android"
      ? openPicker.mock.lastCall[0]
      : screen.UNSAFE_getAllByType(DateTimePicker).at(-1).props;
  expect(picker.timeZoneName).toBe("UTC");
  await act(async () => picker.onValueChange({}, new Date(`${digits}Z`)));
}

let restoreClock;
beforeEach(() => {
  moveToZone("Asia/Seoul");
  restoreClock = setClock("2031-05-20T07:00+09:00");
});
afterEach(() => restoreClock());

test("the calendar opens on the phone's today, with dots and the day's list", async () => {
  await renderPairedApp({
    url: "/calendar",
    async arrange({ ana, ben }) {
      await ben.put("entry", DINNER);
      await ana.put("couple", { startDate: "2024-05-20" }, ana.coupleId);
    },
  });
  const today = screen.getByRole("radio", { name: /^Today.*20.*1 entry, 1 special day$/ });
  expect(today).toBeChecked();
  expect(within(today).getAllByTestId("dot")).toHaveLength(2);
  expect(screen.getAllByTestId("dot")).toHaveLength(2);
  expect(screen.getByText("7 years")).toBeOnTheScreen();
  expect(screen.getByText("Dinner")).toBeOnTheScreen();

  await press("Next month");
  expect(screen.getByRole("heading", { name: "June 2031" })).toBeOnTheScreen();
  expect(screen.getAllByRole("radio")).toHaveLength(30);
  expect(screen.getByText(/^Nothing planned yet/)).toBeOnTheScreen();
  await press("Today");
  expect(screen.getByText("Dinner")).toBeOnTheScreen();
});

test("an entry takes every field, outlives a kill as a draft, and can't end before it starts", async () => {
  const { ben, arranged } = await renderPairedApp({
    url: "/entry/new",
    arrange: ({ ana }) => ana.put("place", CAFE),
  });
  await type("Title", " Brunch ");
  await pick("Start date", "2031-06-07T12:00");
  await pick("Start time", "2001-01-01T11:00");
  await pick("End time", "2001-01-01T10:30");
  await press(/^Place:/);
  await press(/Café Brisa/);
  toggle("Couple appointment", true);
  await press("1 day", "radio");
  await press("Save");
  expect(await screen.findAllByText("The end can't be before the start.")).toHaveLength(2);

  await closeApp();
  const { sync } = await renderApp({ url: "/entry/new" });
  await pick("End time", "2001-01-01T12:30");
  await press("Save");
  expect(await screen.findByRole("radio", { name: /June.*1 entry/ })).toBeChecked();
  await sync();
  expect(await ben.records("entry")).toMatchObject([
    {
      title: "Brunch",
      start: "2031-06-07T02:00:00.000Z",
      end: "2031-06-07T03:30:00.000Z",
      placeId: arranged,
      isAppointment: true,
      reminderLeadMin: 1440,
    },
  ]);
});

test("an edit sends only what was changed, and keeps what the partner changed meanwhile", async () => {
  const { ben, arranged, sync, requests } = await atDinner("/edit");
  toggle("All day", true);
  await ben.put("entry", { title: "Ramen" }, arranged);
  await sync();
  await press("Save");
  await screen.findByRole("heading", { name: "Ramen" });
  await sync();

  const span = { start: "2031-05-20", end: "2031-05-20", allDay: true };
  const sent = requests.filter(({ method, path }) => method === "POST" && path === "/sync");
  expect(sent.flatMap(({ data }) => JSON.parse(data).changes).map((c) => c.fields)).toEqual([span]);
  expect(await ben.records("entry")).toMatchObject([{ ...span, title: "Ramen" }]);
});

test("a comment is pending offline, is refused past its limit, and only its author deletes it", async () => {
  const { ben, arranged, sync, switches } = await atDinner();
  await ben.put("comment", { entryId: arranged, text: "Window seat?" });
  await sync();
  await screen.findByText("Window seat?");
  expect(screen.queryByRole("button", { name: "Delete comment" })).toBeNull();

  switches.offline = true;
  await type("Add a comment", "x".repeat(501));
  await press("Send comment");
  await screen.findByText("A comment can be at most 500 characters.");
  await type("Add a comment", "Yes please");
  await press("Send comment");
  await screen.findByText("Pending");
  await waitFor(() => expect(screen.getByLabelText("Add a comment")).toHaveDisplayValue(""));

  await press("Delete comment");
  await press("Delete");
  await waitFor(() => expect(screen.queryByText("Yes please")).toBeNull());
});

test("words typed for an entry that the partner deletes stay on screen", async () => {
  const { ben, arranged, sync } = await atDinner();
  await type("Add a comment", "Can we make it later?");
  await ben.remove("entry", arranged);
  await sync();

  await screen.findByText("This entry is gone");
  expect(screen.getByText("Can we make it later?")).toBeOnTheScreen();
});

test("a special day is added, edited and deleted", async () => {
  const { ben, sync } = await renderPairedApp({ url: "/special-days" });
  await press("Add a day");
  await press("Birthday", "radio");
  await type("Title", "Mum's birthday");
  await press("Save");
  await screen.findAllByText("Choose a date.");
  await pick("Date", "1960-02-29T12:00");
  await press("Save");

  await press(/Mum's birthday/);
  toggle("Repeat every year", false);
  await press("Save");
  await screen.findByRole("button", { name: /Mum's birthday/ });
  await sync();
  expect(await ben.records("specialDay")).toMatchObject([
    { kind: "birthday", title: "Mum's birthday", date: "1960-02-29", repeatsYearly: false },
  ]);

  await press(/Mum's birthday/);
  await press("Delete special day");
  await press("Delete");
  expect(await screen.findByText("Days to remember")).toBeOnTheScreen();
});
