import { open } from "node:fs/promises";

/** Resolves once a file's bytes, or a folder's list of names, are on the disk. */
export async function flush(fileOrFolder: string): Promise<void> {
  // Windows flushes neither a folder nor a file that is open only for reading.
  if (process.platform === "win32") return;
  const handle = await open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}
