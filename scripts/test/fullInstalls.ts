import { pathToFileURL } from "node:url";

import { test } from "vitest";

import { ROOT } from "../run";
import { emptyProject, npm, packInto, useInstalledCopy } from "./support/installed";

// `npm run test:install`: both installs exactly as a newcomer runs them, with no shortcut.

test.concurrent("from the tarball", async (context) => {
  const folder = await emptyProject(context);
  await npm(folder, "install", (await packInto(folder)).tarball);
  await useInstalledCopy(folder);
});

test.concurrent("from a git URL, at the last commit", async (context) => {
  const folder = await emptyProject(context);
  await npm(folder, "install", `git+${pathToFileURL(ROOT)}`);
  await useInstalledCopy(folder);
});
