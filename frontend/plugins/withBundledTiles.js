const { existsSync } = require("node:fs");
const { join } = require("node:path");

const { IOSConfig, withDangerousMod, withXcodeProject } = require("expo/config-plugins");

// `TILES_FOLDER` and `MANIFEST_FILE` of core/src/tiles.ts, which Node cannot load here.
const TILES = "public/tiles";
const MANIFEST = "regions.json";

function requireTiles(project) {
  if (!existsSync(join(project.modRequest.projectRoot, TILES, MANIFEST))) {
    throw new Error(
      "The map's tiles are missing. Run `npm run build` in the project's root first.",
    );
  }
  return project;
}

/** A folder reference, which Xcode copies whole at each build, so new regions need no prebuild. */
function addTilesFolder(project) {
  const xcode = project.modResults;
  const filepath = `../${TILES}`;
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    filepath,
    groupName: project.modRequest.projectName,
    project: xcode,
    isBuildFile: true,
  });
  const reference = Object.values(xcode.pbxFileReferenceSection()).find(
    ({ path }) => path && IOSConfig.XcodeUtils.unquote(path) === filepath,
  );
  Object.assign(reference, { lastKnownFileType: "folder", sourceTree: "SOURCE_ROOT" });
  // The library leaves these undefined, and would write that word into the project.
  delete reference.fileEncoding;
  delete reference.explicitFileType;
  return project;
}

/**
 * Puts the map's tiles into the iOS app. Android needs no step: Expo copies `public/` beside a DOM
 * component, which the map is there.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withBundledTiles(config) {
  for (const platform of ["ios", "android"]) withDangerousMod(config, [platform, requireTiles]);
  return withXcodeProject(config, addTilesFolder);
};
