import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import sharp from "sharp";
import { expect, type TestContext } from "vitest";

import { Client, newCouple, outcome } from "../../../backend/test/support/client";
import { cafeNode, writeExtract } from "../../../backend/test/support/osmExtract";
import { upload } from "../../../backend/test/support/photos";
import { createMemory } from "../../../backend/test/support/samples";
import { ROOT } from "../../run";
import { startPrinting } from "./running";
import { way } from "./tiles";

const run = promisify(execFile);

/** A newcomer's shell: nothing of the npm or the test runner that started this. */
const SHELL = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(package|lifecycle|command|config_(local_)?prefix)|INIT_CWD$|NODE_(ENV|PATH|OPTIONS)$|VITEST)/.test(
        name,
      ),
  ),
);

export const npm = (cwd: string, ...args: string[]): Promise<{ stdout: string }> =>
  run("npm", args, { cwd, env: SHELL, maxBuffer: Infinity });

/** An empty project outside the checkout, removed when the test ends. */
export async function emptyProject(
  { onTestFinished }: TestContext,
  manifest = {},
): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), "date-record-installed-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }), 120_000);
  await writeFile(join(folder, "package.json"), JSON.stringify({ private: true, ...manifest }));
  return folder;
}

export async function packInto(folder: string): Promise<{ tarball: string; files: string[] }> {
  const { stdout } = await npm(ROOT, "pack", "--json", "--pack-destination", folder);
  const [{ filename, files }] = JSON.parse(stdout);
  return { tarball: join(folder, filename), files: files.map(({ path }) => path) };
}

async function expectAppServed(browser: Client) {
  const page = String((await browser.get("/album")).bytes);
  const script = await browser.get(/<script src="([^"]+)"/.exec(page)[1]);
  expect(script.headers.get("content-type")).toMatch(/javascript/);
  const assets = String(script.bytes).match(/(?<=")\/assets\/[^"]+\.(ttf|png)(?=")/g);
  expect(assets.join()).toMatch(/DMSans/);
  for (const path of [...assets, "/tiles/world/0/0/0.png"]) {
    expect(outcome(await browser.get(path)), path).toBe("200");
  }
  expect((await browser.get("/tiles/regions.json")).body).toEqual({ regions: [] });
}

/** An operator's and a couple's first hour with the copy that is installed in `folder`. */
export async function useInstalledCopy(folder: string): Promise<void> {
  for (const tool of ["tsx", "expo", "@date-record"]) {
    expect(existsSync(join(folder, "node_modules", tool)), tool).toBe(false);
  }
  const bin = join(folder, "node_modules/.bin/couple-date-record");
  const options = { cwd: folder, env: { PATH: process.env.PATH, PORT: "0" } };
  const command = async (...args: string[]) => (await run(bin, args, options)).stdout;
  expect(await command("--help")).toContain("couple-date-record backup DIR");
  await expect(command("bakcup")).rejects.toMatchObject({ code: 2 });

  const server = await startPrinting(bin, [], options, /running at \S+\n/);
  try {
    await expectAppServed(new Client(server));

    const [ana, ben] = await newCouple(server);
    const { memoryId } = await createMemory(ana, "Window seat.");
    const heic = await readFile(join(ROOT, "backend/test/photos/fixtures/turned-p3.heic"));
    const { body } = await upload(ana, { memoryId, position: 0 }, heic);
    expect(await ben.all("memory")).toMatchObject([{ text: "Window seat." }]);
    const copy = await ben.get(`/photos/${body.photo.id}`);
    expect(await sharp(copy.bytes).metadata()).toMatchObject({ format: "jpeg", height: 2560 });

    const found = async (q: string) => (await ben.get(`/places/search?q=${q}`)).body.places[0];
    expect(await found("Lisbon")).toMatchObject({ category: "travel" });
    writeExtract(join(folder, "town.osm.pbf"), [
      cafeNode(9000, "Zimbro Azul", 41.15, -8.61),
      ...way({ highway: "primary", name: "Rua Nova" }, [41.15, -8.61], [41.152, -8.607]),
    ]);
    await command("import-places", "town.osm.pbf");
    expect(await found("zimbro azul")).toMatchObject({ name: "Zimbro Azul" });
    await command("tiles", "town.osm.pbf");
    expect((await ben.get("/tiles/regions.json")).body.regions).toMatchObject([{ name: "town" }]);

    expect(await command("backup", "copy")).toContain("its photos (1)");
    await command("reset-password", ana.email);
    expect(outcome(await ana.get("/me"))).toBe("401 unauthorized");
  } finally {
    await server.stop();
  }
}
