import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PlaceEditor } from "@/components/places/PlaceEditor";
import { PlaceScreen } from "@/components/places/PlaceScreen";
import { useRecord } from "@/hooks/useJournal";

export default function EditPlaceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const place = useRecord("place", id);
  return place ? <PlaceEditor key={id} place={place} /> : <PlaceScreen placeId={id} />;
}
