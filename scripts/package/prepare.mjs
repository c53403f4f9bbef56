// Plain JavaScript, because it may run before anything is installed.
import { execSync } from "node:child_process";
import { existsSync } from "node:fs";

// `prepare` is the only script that npm runs both for `npm pack` and for a git dependency. It also
// follows every `npm ci` and `npm install` here, which must build nothing. Only when npm is about
// to pack the folder does it set this variable (pacote, lib/dir.js).
const { npm_package_resolved: folderToPack, ...env } = process.env;

// A server's own WEB_DIR, left set in the shell, must not be built over.
delete env.WEB_DIR;

if (folderToPack) {
  // Standard output is left to npm, which prints the tarball's name there.
  const options = { env, stdio: ["ignore", process.stderr, process.stderr] };
  if (!existsSync("node_modules")) execSync("node scripts/install.mjs", options);
  execSync("node --import tsx scripts/package/build.ts", options);
}
