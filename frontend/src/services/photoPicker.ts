import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { PermissionsAndroid, Platform } from "react-native";

import { metadataFromPickerExif, readPhotoMetadata } from "@date-record/core/photos/metadata";

import type { PickPhotos } from "./pickedPhoto";

/** From Android 10, a photo's coordinates are blanked without a permission. */
const FIRST_REDACTING_API = 29;

const fromLibrary: PickPhotos = async (limit) => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    exif: true,
    // Anything less re-encodes the file.
    quality: 1,
  });
  return (assets ?? []).map(({ uri, fileName, fileSize, mimeType, width, height, exif }) => ({
    source: { uri },
    name: fileName ?? null,
    bytes: fileSize ?? null,
    mimeType: mimeType ?? null,
    size: { width, height },
    readMetadata: async () => metadataFromPickerExif(exif),
  }));
};

const fromDocuments: PickPhotos = async () => {
  const { result } = await File.pickFileAsync({ multipleFiles: true, mimeTypes: ["image/*"] });
  return (result ?? []).map((file) => ({
    source: { uri: file.uri },
    // A document's address ends in an id, not its name.
    name: null,
    bytes: file.size,
    mimeType: null,
    readMetadata: async () => readPhotoMetadata(await file.arrayBuffer()),
  }));
};

async function mayReadCoordinates(): Promise<boolean> {
  if (Number(Platform.Version) < FIRST_REDACTING_API) return true;
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  return (await PermissionsAndroid.request(PERMISSIONS.ACCESS_MEDIA_LOCATION)) === RESULTS.GRANTED;
}

/**
 * Android's photo picker always strips coordinates and its document picker can keep them.
 * Without the permission neither does, so the nicer one is used: it needs no access at all.
 */
export const pickPhotos: PickPhotos = async (limit) =>
  Platform.OS === "android" && (await mayReadCoordinates())
    ? fromDocuments(limit)
    : fromLibrary(limit);
