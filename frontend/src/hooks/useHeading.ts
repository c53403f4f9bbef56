import { useEffect, useState } from "react";

import { watchHeading } from "@/services/compass";

/** A hand-held compass trembles; finer steps would only redraw the dial for nothing. */
const STEP_DEGREES = 3;

/** Where the phone points, in degrees clockwise from north, or null without a compass. */
export function useHeading(): number | null {
  const [heading, setHeading] = useState<number | null>(null);
  useEffect(
    () =>
      watchHeading((degrees) =>
        setHeading(degrees && Math.round(degrees / STEP_DEGREES) * STEP_DEGREES),
      ),
    [],
  );
  return heading;
}
