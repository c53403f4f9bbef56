import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { cp, mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";

import { expect, test } from "vitest";

import backend from "../../backend/package.json";
import manifest from "../../package.json";
import { copyWebWithWorldOnly } from "../package/web";
import { ROOT } from "../run";
import { emptyProject, npm, packInto, useInstalledCopy } from "./support/installed";

const require = createRequire(join(ROOT, "backend/package.json"));

test("the packed copy, installed elsewhere, serves a couple and its operator", async (context) => {
  // Compiling SQLite takes minutes, so this install borrows the checkout's build of that version.
  const { version } = require("better-sqlite3/package.json");
  const folder = await emptyProject(context, { overrides: { "better-sqlite3": version } });
  const { tarball, files } = await packInto(folder);
  expect(files.filter((file) => !/^(dist|docs)\//.test(file)).sort()).toEqual([
    "README.md",
    "package.json",
  ]);
  expect(files.filter((file) => /\.(tsx?|sqlite)$|\/streets\//.test(file))).toEqual([]);

  await npm(folder, "install", "--ignore-scripts", "--prefer-offline", "--no-audit", tarball);
  const addon = "build/Release/better_sqlite3.node";
  await cp(
    require.resolve(`better-sqlite3/${addon}`),
    join(folder, "node_modules/better-sqlite3", addon),
  );
  await useInstalledCopy(folder);
}, 600_000);

test("what the package leaves to npm is at the versions that the backend is tested with", () => {
  const shared = Object.keys(manifest.dependencies).filter((name) => name in backend.dependencies);
  expect(shared).toContain("better-sqlite3");
  for (const name of shared) {
    expect(manifest.dependencies[name], name).toBe(backend.dependencies[name]);
  }
});

test("an operator's regions stay out of the package", async (context) => {
  const folder = await emptyProject(context);
  for (const file of ["index.html", "tiles/world/0.png", "tiles/streets/6.png"]) {
    await mkdir(dirname(join(folder, "web", file)), { recursive: true });
    await writeFile(join(folder, "web", file), "");
  }
  await writeFile(join(folder, "web/tiles/regions.json"), '{"regions":[{"name":"home"}]}');

  copyWebWithWorldOnly(join(folder, "packed"), join(folder, "web"));
  expect((await readdir(join(folder, "packed/tiles"))).sort()).toEqual(["regions.json", "world"]);
  expect(await readFile(join(folder, "packed/tiles/regions.json"), "utf8")).not.toContain("home");
});

test("npm builds for a pack and a git dependency, not for an install in place", async (context) => {
  // The real hook and the real npm, around a build that only leaves a mark.
  const { prepare } = manifest.scripts;
  const source = await emptyProject(context, { name: "x", version: "1.0.0", scripts: { prepare } });
  await cp(join(ROOT, "scripts/package/prepare.mjs"), join(source, "scripts/package/prepare.mjs"));
  await writeFile(join(source, "scripts/install.mjs"), "");
  const build = 'require("node:fs").writeFileSync("built", "")';
  await writeFile(join(source, "scripts/package/build.ts"), build);
  const hook = join(source, "scripts/package/prepare.mjs");
  const loader = JSON.stringify(require.resolve("tsx")).replaceAll('"', "'");
  await writeFile(hook, (await readFile(hook, "utf8")).replace("import tsx", `import ${loader}`));

  await npm(source, "install");
  await npm(source, "ci");
  expect(existsSync(join(source, "built"))).toBe(false);

  const git = (...args: string[]) => execFileSync("git", args, { cwd: source, stdio: "pipe" });
  git("init");
  git("add", ".");
  git("-c", "user.name=A", "-c", "user.email=a@example.com", "commit", "--no-gpg-sign", "-m", "A");
  const user = await emptyProject(context);
  await npm(user, "install", `git+file://${source}`);
  expect(existsSync(join(user, "node_modules/x/built"))).toBe(true);

  await npm(source, "pack");
  expect(existsSync(join(source, "built"))).toBe(true);
});
