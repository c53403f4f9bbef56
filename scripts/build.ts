import { progressPrinter } from "@date-record/backend/progress";

import { APP_TILES } from "./tiles/folders";
import { buildWorldIfMissing } from "./tiles/world";
import { exportWebIfStale } from "./webExport";

await buildWorldIfMissing(APP_TILES, progressPrinter());
exportWebIfStale();
