import { del, delMany, get, keys, set } from "idb-keyval";

import { browserTable } from "./browserDatabase";
import type { PhotoFiles } from "./device";

const table = browserTable("photos");
const objectUrls = new Map<string, string>();

function forgetUrl(path: string): void {
  const url = objectUrls.get(path);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(path);
}

async function pathsIn(folder: string): Promise<string[]> {
  return (await keys<string>(table)).filter((path) => path.startsWith(`${folder}/`));
}

export const photoFiles: PhotoFiles = {
  async keep(path, { file }) {
    if (!file) throw new Error("The browser gave no bytes for that photo.");
    // A picked File only points at the user's disk, where it may change or vanish.
    await set(path, new Blob([await file.arrayBuffer()], { type: file.type }), table);
  },
  writeJpeg: (path, bytes) => set(path, new Blob([bytes], { type: "image/jpeg" }), table),
  async uri(path) {
    if (!objectUrls.has(path)) {
      const blob = await get<Blob>(path, table);
      if (blob && !objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(blob));
    }
    return objectUrls.get(path) ?? null;
  },
  formPart: async (path) => (await get<Blob>(path, table)) ?? null,
  list: async (folder) => (await pathsIn(folder)).map((path) => path.slice(folder.length + 1)),
  async remove(path) {
    await del(path, table);
    forgetUrl(path);
  },
  async removeFolder(folder) {
    const paths = await pathsIn(folder);
    await delMany(paths, table);
    paths.forEach(forgetUrl);
  },
};
