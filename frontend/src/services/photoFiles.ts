import { Directory, File, Paths } from "expo-file-system";

import type { PhotoFiles } from "./device";

const fileAt = (path: string): File => new File(Paths.document, "photos", path);
const folderAt = (path: string): Directory => new Directory(Paths.document, "photos", path);

/** Fills a side file and moves it into place, so a killed app leaves no half image. */
async function place(path: string, fill: (file: File) => Promise<void> | void): Promise<void> {
  const partial = fileAt(`${path}.partial`);
  partial.parentDirectory.create({ intermediates: true, idempotent: true });
  if (partial.exists) partial.delete();
  await fill(partial);
  await partial.move(fileAt(path), { overwrite: true });
}

function existingUri(path: string): string | null {
  const file = fileAt(path);
  return file.exists ? file.uri : null;
}

export const photoFiles: PhotoFiles = {
  keep: (path, source) => place(path, (file) => new File(source.uri).copy(file)),
  writeJpeg: (path, bytes) => place(path, (file) => file.write(new Uint8Array(bytes))),
  uri: async (path) => existingUri(path),
  async formPart(path) {
    const uri = existingUri(path);
    // React Native streams a part of this shape from disk. Android needs a type; the server sniffs.
    return uri
      ? ({ uri, name: "photo", type: "application/octet-stream" } as unknown as Blob)
      : null;
  },
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
  async removeFolder(path) {
    const folder = folderAt(path);
    if (folder.exists) folder.delete();
  },
};
