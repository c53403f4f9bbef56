import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NoteView } from "@/components/notes/NoteView";
import { Screen } from "@/components/ui/Screen";

export default function NoteRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Hidden note" back>
      <NoteView key={id} id={id} />
    </Screen>
  );
}
