import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { useState } from "react";
import { BackHandler, Modal, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppFrame } from "@/components/shell/AppFrame";
import { Button } from "@/components/ui/Button";
import { Chips } from "@/components/ui/Chips";
import { useConfirm } from "@/components/ui/ConfirmProvider";
import { DateField } from "@/components/ui/DateField";
import { Sheet } from "@/components/ui/Sheet";
import { Stars } from "@/components/ui/Stars";
import { TextField } from "@/components/ui/TextField";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { Txt } from "@/components/ui/Txt";
import { formatDate, formatDistance, formatInstant, formatMonth } from "@/utils/format";

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

const renderFramed = (content) =>
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <AppFrame>{content}</AppFrame>
    </SafeAreaProvider>,
  );

// `renderRouter` turns on fake timers.
afterEach(() => void jest.restoreAllMocks().useRealTimers());

test("a field counts code points and keeps text past its limit", () => {
  render(<TextField label="Title" value="💌💌💌💌💌" limit={4} />);

  expect(screen.getByText("5 / 4")).toBeOnTheScreen();
  expect(screen.getByRole("alert")).toHaveTextContent("Too long by 1.");
  expect(screen.getByLabelText("Title").props.maxLength).toBeUndefined();
});

test("a busy button takes no second press", () => {
  const onPress = jest.fn();
  render(<Button label="Save" busy onPress={onPress} />);
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(onPress).not.toHaveBeenCalled();
});

test("stars, chips and toggles report the choice", () => {
  const onChange = jest.fn();
  render(
    <>
      <Stars value={2} onChange={onChange} />
      <Stars value={null} label="Ben" />
      <Chips
        label="Kind"
        value={null}
        options={[{ value: "cafe", label: "Cafe" }]}
        onChange={onChange}
      />
      <ToggleRow label="Comments" value={false} onChange={onChange} />
    </>,
  );
  fireEvent.press(screen.getByRole("radio", { name: "4 stars" }));
  fireEvent.press(screen.getByRole("radio", { name: "Cafe" }));
  fireEvent(screen.getByLabelText("Comments"), "valueChange", true);

  expect(onChange.mock.calls).toEqual([[4], ["cafe"], [true]]);
  expect(screen.getByRole("radio", { name: "2 stars" })).toBeChecked();
  expect(screen.getByLabelText("Ben: not rated yet")).toBeOnTheScreen();
});

test("the date field turns the picker's instant into a plain date, and clears", () => {
  const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
  const onChange = jest.fn();
  render(<DateField label="Day" value="2027-03-31" optional onChange={onChange} />);
  fireEvent.press(screen.getByRole("button", { name: /^Day/ }));

  const picker =
    Platform.OS === "android"
      ? open.mock.calls[0][0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker).toMatchObject({ timeZoneName: "UTC", value: new Date("2027-03-31T12:00:00Z") });
  // Without it, Android allows no birthday before 1970.
  expect(picker.minimumDate).toEqual(new Date("1900-01-01T12:00:00Z"));
  picker.onValueChange({}, new Date("2027-04-01T00:00:00Z"));
  fireEvent.press(screen.getByRole("button", { name: "Clear the date" }));

  expect(onChange.mock.calls).toEqual([["2027-04-01"], [null]]);
});

test("a question is confirmed by its button and declined by the back button", async () => {
  const answers = [];
  function Asker() {
    const confirm = useConfirm();
    const ask = async () =>
      answers.push(await confirm({ title: "Delete?", confirmLabel: "Delete" }));
    return <Button label="Ask" onPress={ask} />;
  }
  renderFramed(<Asker />);

  fireEvent.press(screen.getByText("Ask"));
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  fireEvent.press(screen.getByText("Ask"));
  await act(async () => fireEvent.press(screen.getByText("Delete")));

  expect(answers).toEqual([false, true]);
  expect(screen.queryByText("Delete?")).toBeNull();
});

test("the back button closes a sheet and leaves its screen in place", () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const onClose = jest.fn();
  function Route() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <AppFrame>
        <Button label="Open" onPress={() => setIsOpen(true)} />
        {isOpen && (
          <Sheet title="Choose a place" onClose={onClose}>
            <Txt>Café Brisa</Txt>
          </Sheet>
        )}
      </AppFrame>
    );
  }
  renderRouter({ index: Route });
  fireEvent.press(screen.getByRole("button", { name: "Open" }));

  expect(screen.getByText("Café Brisa")).toBeOnTheScreen();
  expect(listen.mock.lastCall[1]()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("plain dates keep their day, and instants follow the zone given", () => {
  const worded = (day, options) => new Date(2027, 2, day).toLocaleDateString(undefined, options);
  const medium = { year: "numeric", month: "short", day: "numeric" };

  expect(formatDate("2027-03-31")).toBe(worded(31, medium));
  expect(formatMonth("2027-03")).toBe(worded(1, { year: "numeric", month: "long" }));
  expect(formatInstant("2027-03-30T20:00:00Z", "Asia/Seoul", "date")).toBe(worded(31, medium));
  expect(formatInstant("2027-03-30T05:00:00Z", "Pacific/Honolulu", "date")).toBe(
    worded(29, medium),
  );
});

test.each([
  [0, "0 m"],
  [999.4, "999 m"],
  [999.5, "1 km"],
  [1240, `${(1.2).toLocaleString()} km`],
  [274_400, "274 km"],
])("%d metres read as %s", (metres, text) => {
  expect(formatDistance(metres)).toBe(text);
});
