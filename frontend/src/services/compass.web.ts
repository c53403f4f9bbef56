/** Reports degrees clockwise from north. A browser without a compass reports null, or nothing. */
export function watchHeading(onHeading: (degrees: number | null) => void): () => void {
  // Alpha runs anticlockwise.
  const report = ({ alpha }: DeviceOrientationEvent): void =>
    onHeading(alpha === null ? null : (360 - alpha) % 360);
  window.addEventListener("deviceorientationabsolute", report);
  return () => window.removeEventListener("deviceorientationabsolute", report);
}
