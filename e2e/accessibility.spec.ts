import type { Page } from "@playwright/test";
import axe from "axe-core";

import { expect, test } from "./support/fixtures";
import { clippedTexts, doubleText, reportLargeFontScale } from "./support/largeText";
import { TOURS } from "./support/tours";

async function seriousFaults(page: Page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window["axe"].run({ resultTypes: ["violations"] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function clippedWhenDoubled(page: Page) {
  await doubleText(page);
  return clippedTexts(page);
}

const CHECKS = [
  { claim: "axe finds no serious fault", faultsOf: seriousFaults },
  {
    claim: "text at 200% clips nothing",
    faultsOf: clippedWhenDoubled,
    prepare: reportLargeFontScale,
  },
];

// A list or a sheet takes a frame or two to fit its content.
const soon = expect.configure({ soft: true, timeout: 5000 });

for (const { claim, faultsOf, prepare } of CHECKS) {
  const inspect = (page, stopName) => soon.poll(() => faultsOf(page), stopName).toEqual([]);
  for (const [route, tour] of Object.entries(TOURS)) {
    test(`${claim} in ${route}`, ({ backend, couple, openPhone }) =>
      tour({ backend, couple, openPhone }, { prepare, inspect }));
  }
}

test("both checks notice the faults that they look for", async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Faults</title><body style="font: 16px/20px serif">
    <p style="height: 20px; overflow: hidden">Low</p>
    <p style="width: 70px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">Settings</p>
    <p style="width: 70px; overflow-wrap: break-word">Calendar</p>
    <p style="width: 70px">Spilling</p>
    <input type="date" aria-label="Day" style="font-size: 16px; width: 160px">
    <p style="color: #ccc">Faint but whole</p>`);
  expect(await seriousFaults(page)).toEqual([expect.stringMatching(/^color-contrast/)]);
  expect(await clippedTexts(page)).toEqual([]);
  expect(await clippedWhenDoubled(page)).toEqual([
    '"Low" leaves its frame',
    '"Settings" is cut short',
    '"Calendar" breaks inside "Calendar"',
    '"Spilling" leaves its frame',
    '"Day" is too narrow',
  ]);
});
