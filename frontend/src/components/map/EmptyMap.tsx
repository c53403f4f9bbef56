import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { Loading } from "@/components/ui/Loading";
import { useJournalState } from "@/hooks/useJournal";
import { selectHasLoaded } from "@/store/view/people";

/** Places that couldn't be fetched must not pass for none. */
export function EmptyMap(): ReactElement {
  const hasLoaded = useJournalState(selectHasLoaded);
  const isOnline = useJournalState((state) => state.link === "online");

  if (hasLoaded) {
    return (
      <EmptyState
        icon="pin"
        title="No places yet — record your first date."
        message="Each place you go together becomes a pin here."
        action={{ label: "Add your first place", onPress: () => router.push("/memory/new") }}
      />
    );
  }
  if (isOnline) return <Loading label="Opening your map…" />;
  return (
    <EmptyState
      icon="cloudOff"
      title="Your places haven't loaded yet"
      message="They will as soon as the server can be reached."
    />
  );
}
