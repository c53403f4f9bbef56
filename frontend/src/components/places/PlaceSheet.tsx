import type { ReactElement } from "react";

import { Sheet } from "@/components/ui/Sheet";
import { useRecord } from "@/hooks/useJournal";

import { MissingPlace } from "./MissingPlace";
import { PlaceDetail } from "./PlaceDetail";

type Props = { placeId: string; onClose: () => void };

export function PlaceSheet({ placeId, onClose }: Props): ReactElement {
  const place = useRecord("place", placeId);
  return (
    <Sheet title="Place" closeLabel="Close" onClose={onClose}>
      {place ? (
        <PlaceDetail place={place} onDeleted={onClose} />
      ) : (
        <MissingPlace placeId={placeId} onLeave={onClose} />
      )}
    </Sheet>
  );
}
