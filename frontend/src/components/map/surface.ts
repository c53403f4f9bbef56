import type { Camera, Viewport } from "@date-record/core/map/camera";
import type { Coverage } from "@date-record/core/map/coverage";

import type { Pin } from "@/store/view/map";

/** A request to move. `turn` tells a new one from the last, which a web view gets only as a copy. */
export interface Aim extends Camera {
  turn: number;
}

/** What each platform's map takes. A surface draws and reports; `PlaceMap` decides. */
export interface SurfaceProps {
  label: string;
  pins: readonly Pin[];
  viewport: Viewport;
  /** Null until the surface has reported its coverage. */
  aim: Aim | null;
  isAnimated: boolean;
  onCoverage(coverage: Coverage): void;
  /** The map has stopped. It can stop off its aim, near a pole for one, with no user involved. */
  onRest(camera: Camera, isByUser: boolean): void;
  /** One pin, or all those in a cluster. */
  onPinsPress(ids: string[]): void;
  onGroundPress(lat: number, lon: number): void;
}
