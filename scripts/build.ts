import { exportWebIfStale } from "./webExport";

exportWebIfStale();
