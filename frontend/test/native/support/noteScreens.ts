import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { hideAtCafe, WORDS } from "../../support/noteScene";
import { renderPairedApp } from "./renderApp";

/** Ana, on the screen of a note that Ben has hidden. */
export async function renderFinder(prepare = undefined) {
  const app = await renderPairedApp({
    arrange: ({ ben }) => hideAtCafe(ben),
    url: (id) => `/note/${id}`,
    prepare,
  });
  return { ...app, asked: () => app.requests.filter(({ path }) => path.endsWith("/open")) };
}

export const findWords = () => screen.findByText(WORDS.body);

export const spoken = () =>
  jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([text]) => text);
