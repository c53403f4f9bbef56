import type { Config } from "./config";
import type { Database } from "./db/database";
import type { PhotoFolder } from "./photos/folder";

/** What the features are built on. Each routes plugin gets it as its options. */
export interface Services {
  config: Config;
  db: Database;
  photoFolder: PhotoFolder;
}
