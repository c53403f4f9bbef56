import * as Location from "expo-location";

/** Reports degrees clockwise from north, or null while the compass is not to be trusted. */
export function watchHeading(onHeading: (degrees: number | null) => void): () => void {
  const started = Location.watchHeadingAsync(
    ({ trueHeading, magHeading, accuracy }) => {
      // True north is -1 until the phone knows where it is; accuracy 0 is over 50° of doubt.
      const degrees = trueHeading >= 0 ? trueHeading : magHeading;
      onHeading(accuracy > 0 ? degrees : null);
    },
    () => onHeading(null),
  ).catch(() => null);
  return () => void started.then((subscription) => subscription?.remove());
}
