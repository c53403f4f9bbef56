import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NewMemoryScreen } from "@/components/memories/NewMemoryScreen";

export default function NewMemoryRoute(): ReactElement {
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  return <NewMemoryScreen key={placeId} placeId={placeId} />;
}
