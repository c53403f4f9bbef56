import { hash } from "node:crypto";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, relative } from "node:path";

import { afterAll } from "vitest";

/** Call at the top of a test file. Gives new folders, which go when the file's tests have run. */
export function scratchFolders(): () => string {
  const root = mkdtempSync(join(tmpdir(), "date-record-"));
  afterAll(() => rmSync(root, { recursive: true, force: true }));
  return () => mkdtempSync(join(root, "test-"));
}

/** Each file under `folder`, with a hash of its bytes. */
export function contentsOf(folder: string): Record<string, string> {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  return Object.fromEntries(
    files.map((file) => [relative(folder, file), hash("sha1", readFileSync(file))]),
  );
}
