import type { ReactElement } from "react";

import { visitDateOf, type PhotoMetadata } from "@date-record/core/photos/metadata";

import { Banner } from "@/components/ui/Banner";
import { Loading } from "@/components/ui/Loading";
import type { SearchOrigin } from "@/hooks/useSearchOrigin";
import { today } from "@/services/timeZone";
import { formatDate } from "@/utils/format";

type Props = { origin: SearchOrigin; photos: readonly PhotoMetadata[] };

function unlocatedPhotos(photos: readonly PhotoMetadata[]): string {
  const [subject, verb] = photos.length === 1 ? ["Your photo", "has"] : ["Your photos", "have"];
  const date = visitDateOf(photos, today());
  return `${subject}${date === today() ? "" : ` from ${formatDate(date)}`} ${verb} no location.`;
}

/** Says why there is no position to go by, or that "here" may not be where the photos were taken. */
export function OriginNotice({ origin, photos }: Props): ReactElement | null {
  const { source, locate } = origin;
  const preamble = photos.length > 0 ? `${unlocatedPhotos(photos)} ` : "";

  switch (source) {
    case "photo":
      return null;
    case "locating":
      return <Loading label="Finding where you are…" />;
    case "here": {
      const message = `${preamble}This goes by where you are now, so search if you were elsewhere.`;
      return preamble ? <Banner kind="info" message={message} /> : null;
    }
    case "none":
      return (
        <Banner
          kind="info"
          icon="locate"
          message={`${preamble}If you're there now, your location can find the place.`}
          action={{ label: "Use my location", onPress: locate }}
        />
      );
    case "unavailable":
      return (
        <Banner
          message="Couldn't get your location. Allow precise location in your settings, or search by name."
          action={{ label: "Try again", onPress: locate }}
        />
      );
  }
}
