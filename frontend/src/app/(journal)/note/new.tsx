import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { HideNoteForm } from "@/components/notes/HideNoteForm";

export default function NewNoteRoute(): ReactElement {
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  return <HideNoteForm key={placeId} startPlaceId={placeId} />;
}
