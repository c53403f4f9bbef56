import { act, screen } from "@testing-library/react-native";
import { hideMessage } from "react-native-flash-message";

import { showToast } from "@/services/toast";

import { renderApp } from "./support/renderApp";

test("a toast that arrives as the last one leaves is not lost with it", async () => {
  jest.requireMock("react-native-reanimated").useReducedMotion = () => false;
  await renderApp();
  act(() => showToast("First"));
  act(() => hideMessage());
  act(() => showToast("Second"));
  await act(() => new Promise((resolve) => setTimeout(resolve, 500)));
  expect(screen.getByText("Second")).toBeOnTheScreen();
});
