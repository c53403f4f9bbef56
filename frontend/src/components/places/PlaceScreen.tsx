import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Place } from "@date-record/core/records/types";

import { Screen } from "@/components/ui/Screen";

import { MissingPlace } from "./MissingPlace";
import { PlaceDetail } from "./PlaceDetail";

type Props = { place: Place | undefined };

const toMap = (): void => router.dismissTo("/");

export function PlaceScreen({ place }: Props): ReactElement {
  return (
    <Screen back title="Place" pageTitle={place?.name}>
      {place ? <PlaceDetail place={place} onDeleted={toMap} /> : <MissingPlace onLeave={toMap} />}
    </Screen>
  );
}
