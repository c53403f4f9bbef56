import { readPhotoMetadata } from "@date-record/core/photos/metadata";

import type { PickPhotos } from "./pickedPhoto";

// Not expo-image-picker: in a browser it fails the whole selection over one file with no
// known type, which is how most desktops see a HEIC.
function chooseFiles(multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: "image/*,.heic,.heif",
    multiple,
    hidden: true,
  });
  // Safari reports nothing from an input that is outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

export const pickPhotos: PickPhotos = async (limit) =>
  (await chooseFiles(limit > 1)).map((file) => ({
    source: { uri: file.name, file },
    name: file.name,
    bytes: file.size,
    mimeType: file.type || null,
    readMetadata: async () => readPhotoMetadata(await file.arrayBuffer()),
  }));
