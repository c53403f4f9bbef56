import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";

export function NoteGone(): ReactElement {
  return (
    <EmptyState
      icon="envelopeOpen"
      title="This note is gone"
      message="It was taken back before it was opened. Perhaps another will turn up."
      action={{ label: "Back to Notes", onPress: () => router.dismissTo("/notes") }}
    />
  );
}
