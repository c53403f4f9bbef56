import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { PermissionsAndroid, Platform } from "react-native";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

export const photoLibrary = jest.mocked(launchImageLibraryAsync);

const PICTURES = require.resolve("../../support/pictures.ts");

/** sharp runs apart, since the phone presets replace globals that it needs. */
export function pictureBytes(tags = {}) {
  const script = `require(${JSON.stringify(PICTURES)}).picture(${JSON.stringify(tags)})
    .then((bytes) => process.stdout.write(bytes))`;
  return execFileSync(process.execPath, ["--require", "tsx/cjs", "-e", script]);
}

function fileOf(bytes) {
  const file = new File(Paths.cache, randomUUID());
  file.write(new Uint8Array(bytes));
  return file;
}

function answerMediaLocation(result) {
  if (Platform.OS !== "android") return;
  jest.spyOn(Platform, "Version", "get").mockReturnValue(35);
  jest.spyOn(PermissionsAndroid, "request").mockResolvedValue(result);
}

/** The photo library's next pick: iOS always, Android without the media location permission. */
export function nextLibraryPick(bytes, exifs) {
  answerMediaLocation("denied");
  const assets = exifs.map((exif) => ({ uri: fileOf(bytes).uri, width: 64, height: 48, exif }));
  photoLibrary.mockResolvedValueOnce({ canceled: false, assets });
}

export function refuseLibrary() {
  answerMediaLocation("denied");
  photoLibrary.mockRejectedValueOnce(new Error("Missing permission"));
}

/** Android's next pick with the permission: documents, which come with no tags but their own. */
export function nextDocumentPick(contents) {
  answerMediaLocation("granted");
  const picked = { canceled: false, result: contents.map(fileOf) };
  jest.spyOn(File, "pickFileAsync").mockResolvedValueOnce(picked);
}
