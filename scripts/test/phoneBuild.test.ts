import { execFileSync, spawnSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { createRequire } from "node:module";
import { join, resolve } from "node:path";

import { IOS_TILES_FOLDER, MANIFEST_FILE, TILES_FOLDER } from "@date-record/core/tiles";
import { unzipSync, strFromU8 } from "fflate";
import sharp from "sharp";
import { afterEach, beforeAll, describe, expect, test, vi } from "vitest";

import { FRONTEND, ROOT } from "../run";
import { APP_TILES } from "../tiles/folders";
import { buildWorldIfMissing } from "../tiles/world";
import { contentsOf, scratchFolders } from "./support/files";

const require = createRequire(import.meta.url);
const { IOSConfig } = require("expo/config-plugins");
const plist = require("@expo/plist").default;
const scratch = scratchFolders();

const CLEAN_ENV = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(EXPO_PUBLIC_|APP_ID|NODE_ENV)/.test(name)),
  ),
  CI: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_DOTENV: "1",
};

function expo(cwd: string, args: string[], env = {}): void {
  const { status, stderr } = spawnSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...args],
    {
      cwd,
      env: { ...CLEAN_ENV, ...env },
      encoding: "utf8",
    },
  );
  if (status !== 0) throw new Error(stderr);
}

/** A copy of the app to generate native projects in. */
function scratchApp({ hasTiles = true } = {}): string {
  const root = scratch();
  const app = join(root, "frontend");
  symlinkSync(join(ROOT, "node_modules"), join(root, "node_modules"));
  for (const name of ["app.config.ts", "package.json", "assets", "plugins"]) {
    cpSync(join(FRONTEND, name), join(app, name), { recursive: true });
  }
  mkdirSync(join(app, "public", TILES_FOLDER), { recursive: true });
  if (hasTiles) writeFileSync(join(app, "public", TILES_FOLDER, MANIFEST_FILE), "{}");
  return app;
}

const read = (...path: string[]) => readFileSync(join(...path), "utf8");
const iosFile = (app: string, name: string) => plist.parse(read(app, "ios/DateRecord", name));

function autolinking(command: string, platform: string) {
  const cli = require.resolve("expo/bin/autolinking");
  const args = [cli, command, "--platform", platform, "--json"];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: FRONTEND, encoding: "utf8" }));
}

/** The manifests of the linked Android libraries, those packed in their .aar files included. */
function libraryManifests(): string[] {
  const folders: string[] = [
    ...Object.values(autolinking("react-native-config", "android").dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
    ...autolinking("resolve", "android").modules.flatMap(({ projects = [] }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
  ];
  return folders.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: "utf8" }).flatMap((file) => {
      if (file === join("src/main/AndroidManifest.xml")) return [read(folder, file)];
      if (!file.endsWith(".aar")) return [];
      return [strFromU8(unzipSync(readFileSync(join(folder, file)))["AndroidManifest.xml"])];
    }),
  );
}

describe("a prebuild with no settings", () => {
  let app: string;
  let manifest: string;
  beforeAll(() => {
    app = scratchApp();
    expo(app, ["prebuild", "--no-install"]);
    manifest = read(app, "android/app/src/main/AndroidManifest.xml");
  });

  test("has Xcode copy the tiles' folder to where the map looks", () => {
    const xcode = IOSConfig.XcodeUtils.getPbxproj(app);
    const { uuid } = xcode.getTarget("com.apple.product-type.application");
    const folders = xcode
      .pbxResourcesBuildPhaseObj(uuid)
      .files.map(({ value }) => xcode.pbxBuildFileSection()[value].fileRef)
      .map((reference) => xcode.pbxFileReferenceSection()[reference])
      .filter(({ lastKnownFileType }) => lastKnownFileType === "folder");
    expect(folders).toMatchObject([{ sourceTree: "SOURCE_ROOT" }]);
    const path = resolve(app, "ios", IOSConfig.XcodeUtils.unquote(folders[0].path));
    expect(path).toBe(join(app, "public", IOS_TILES_FOLDER));
    expect(existsSync(join(path, MANIFEST_FILE))).toBe(true);
  });

  test("asks Android only for permissions in use, the libraries' own included", () => {
    const requests = [manifest, ...libraryManifests()].flatMap(
      (xml) => xml.match(/<uses-permission[^>]+>/g) ?? [],
    );
    const nameIn = (tag: string) => /name="(?:android\.permission\.)?([^"]+)"/.exec(tag)![1];
    const removed = requests.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
    const merged = new Set(requests.map(nameIn).filter((name) => !removed.includes(name)));
    expect([...merged].sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_MEDIA_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_NOTIFICATION_POLICY",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "WAKE_LOCK",
    ]);
  });

  test("asks iOS only for location in use and photos, and needs no entitlement", () => {
    const info = iosFile(app, "Info.plist");
    expect(Object.keys(info).filter((key) => key.endsWith("UsageDescription"))).toEqual([
      "NSLocalNetworkUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    // The development client takes its own key out of a release.
    expect(read(app, "ios/DateRecord.xcodeproj/project.pbxproj")).toContain(
      "Delete :NSLocalNetworkUsageDescription",
    );
    expect(info.UIBackgroundModes).toEqual(["fetch", "processing"]);
    expect(Object.keys(iosFile(app, "DateRecord.entitlements"))).toEqual([]);
  });

  test("allows plain HTTP only in Android's debug build and to iOS's local network", () => {
    expect(manifest).not.toContain("usesCleartextTraffic");
    expect(read(app, "android/app/src/debug/AndroidManifest.xml")).toContain(
      'usesCleartextTraffic="true"',
    );
    expect(iosFile(app, "Info.plist").NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test("gives the journal room on Android, and backs up the queue on iOS only", () => {
    expect(read(app, "android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=1024$/m);
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain("secure_store_data_extraction_rules");
    expect(iosFile(app, "Info.plist").RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test("points Gradle at Notifee's local library", () => {
    const [, repos] = /^android\.extraMavenRepos=(.+)$/m.exec(
      read(app, "android/gradle.properties"),
    )!;
    expect(existsSync(resolve(app, "android/app", JSON.parse(repos)[0].url, "app/notifee"))).toBe(
      true,
    );
  });

  test.each([
    ["icon.png", "ios/DateRecord/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png"],
    ["seal.png", "ios/DateRecord/Images.xcassets/SplashScreenLogo.imageset/image@3x.png"],
    ["seal.png", "android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp"],
    ["seal.png", "android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png"],
  ])("draws %s into %s", async (asset, generated) => {
    const sketch = async (file: string) => {
      const trimmed = await sharp(file).flatten({ background: "#151318" }).trim().png().toBuffer();
      return sharp(trimmed).resize(8, 8, { fit: "fill" }).removeAlpha().raw().toBuffer();
    };
    const [ours, theirs] = [
      await sketch(join(app, "assets", asset)),
      await sketch(join(app, generated)),
    ];
    expect(Math.max(...ours.map((value, at) => Math.abs(value - theirs[at])))).toBeLessThan(20);
  });
});

test("settings add platform sign-in and a development server, with no Firebase", () => {
  const app = scratchApp();
  expo(app, ["prebuild", "--no-install"], {
    APP_ID: "org.example.ours",
    EXPO_PUBLIC_API_URL: "http://dev.example:8080",
    EXPO_PUBLIC_APPLE_SIGN_IN: "1",
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "12-ab.apps.googleusercontent.com",
  });
  const info = iosFile(app, "Info.plist");
  expect(iosFile(app, "DateRecord.entitlements")).toEqual({
    "com.apple.developer.applesignin": ["Default"],
  });
  expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
    "com.googleusercontent.apps.12-ab",
  );
  expect(Object.keys(info.NSAppTransportSecurity.NSExceptionDomains)).toEqual(["dev.example"]);
  const gradle = read(app, "android/build.gradle") + read(app, "android/app/build.gradle");
  expect(gradle).toContain("applicationId 'org.example.ours'");
  expect(gradle).not.toMatch(/google-services|firebase/i);
});

test("a prebuild without tiles says how to make them", () => {
  const app = scratchApp({ hasTiles: false });
  expect(() => expo(app, ["prebuild", "--no-install", "--platform", "android"])).toThrow(
    "npm run build",
  );
});

test("react-native-maps is linked on iOS only", () => {
  const linked = (platform: string) =>
    Object.keys(autolinking("react-native-config", platform).dependencies);
  expect(linked("ios")).toContain("react-native-maps");
  expect(linked("android")).not.toContain("react-native-maps");
});

test(
  "Android's release step puts the tiles beside the map's page",
  { timeout: 300_000 },
  async () => {
    await buildWorldIfMissing(APP_TILES, () => {});
    const assets = scratch();
    // The command that Gradle runs, on the map alone to keep it short.
    expo(
      FRONTEND,
      [
        ...["export:embed", "--platform", "android", "--dev", "false", "--minify", "false"],
        ...["--entry-file", join(FRONTEND, "src/components/map/MapSurface.tsx")],
        ...["--bundle-output", join(assets, "index.android.bundle"), "--assets-dest", scratch()],
      ],
      { EXPO_PUBLIC_API_URL: "https://journal.example" },
    );
    expect(contentsOf(join(assets, "www.bundle", TILES_FOLDER))).toEqual(
      contentsOf(APP_TILES.output),
    );
  },
);

describe("the server's address", () => {
  afterEach(() => vi.unstubAllEnvs());

  function bundle(address: string | undefined, platform: string, dev: boolean) {
    vi.stubEnv("EXPO_PUBLIC_API_URL", address);
    const file = join(FRONTEND, "metro.config.js");
    delete require.cache[file];
    const context = { dev, resolveRequest: () => "resolved" };
    return require(file).resolver.resolveRequest(context, "react", platform);
  }

  test.each([undefined, "", "http://journal.example", "journal.example", "https://"])(
    "%j stops a phone's release build, but not a development or browser build",
    (address) => {
      for (const platform of ["ios", "android"]) {
        expect(() => bundle(address, platform, false)).toThrow("EXPO_PUBLIC_API_URL");
        expect(bundle(address, platform, true)).toBe("resolved");
      }
      expect(bundle(address, "web", false)).toBe("resolved");
    },
  );

  test("an HTTPS one passes", () => {
    expect(bundle("https://journal.example:8443/", "ios", false)).toBe("resolved");
  });
});
