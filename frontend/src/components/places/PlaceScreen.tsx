import { router } from "expo-router";
import type { ReactElement } from "react";

import { Screen } from "@/components/ui/Screen";
import { useRecord } from "@/hooks/useJournal";
import { useLeave } from "@/hooks/useLeave";

import { MissingPlace } from "./MissingPlace";
import { PlaceDetail } from "./PlaceDetail";

type Props = { placeId: string };

const toMap = (): void => router.dismissTo("/");

export function PlaceScreen({ placeId }: Props): ReactElement {
  const place = useRecord("place", placeId);
  const leave = useLeave();
  return (
    <Screen back title="Place" pageTitle={place?.name}>
      {place ? (
        <PlaceDetail place={place} onDeleted={() => leave(toMap)} />
      ) : (
        <MissingPlace placeId={placeId} onLeave={toMap} />
      )}
    </Screen>
  );
}
