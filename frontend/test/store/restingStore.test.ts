import { configureStore } from "@reduxjs/toolkit";
import { afterEach, expect, test, vi } from "vitest";

import { restingStore } from "@/store/restingStore";

afterEach(() => vi.useRealTimers());

function coveredScreen() {
  vi.useFakeTimers();
  const store = restingStore(configureStore({ reducer: (count = 0) => count + 1 }));
  const heard = vi.fn();
  const leave = store.subscribe(heard);
  store.setResting(true);
  return { store, heard, leave, change: () => store.dispatch({ type: "change" }) };
}

test("a covered screen hears of several changes late, as one, time after time", () => {
  const { heard, change } = coveredScreen();
  for (const times of [1, 2]) {
    change();
    change();
    expect(heard).toHaveBeenCalledTimes(times - 1);
    vi.runAllTimers();
    expect(heard).toHaveBeenCalledTimes(times);
  }
});

test("an uncovered screen catches up at once, and then hears every change", () => {
  const { store, heard, change } = coveredScreen();
  change();
  store.setResting(false);
  expect(heard).toHaveBeenCalledTimes(1);
  change();
  expect(heard).toHaveBeenCalledTimes(2);
});

test("a screen that has closed hears nothing that was held back", () => {
  const { heard, leave, change } = coveredScreen();
  change();
  leave();
  expect(vi.getTimerCount()).toBe(0);
  expect(heard).not.toHaveBeenCalled();
});
