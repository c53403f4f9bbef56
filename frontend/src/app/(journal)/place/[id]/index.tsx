import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PlaceScreen } from "@/components/places/PlaceScreen";

export default function PlaceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlaceScreen key={id} placeId={id} />;
}
