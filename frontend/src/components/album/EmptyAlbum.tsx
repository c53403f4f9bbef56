import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { Loading } from "@/components/ui/Loading";
import { useJournalState } from "@/hooks/useJournal";
import { selectHasLoaded } from "@/store/view/people";

/** An album that couldn't be fetched must not pass for an empty one. */
export function EmptyAlbum(): ReactElement {
  const hasLoaded = useJournalState(selectHasLoaded);
  const isOnline = useJournalState((state) => state.link === "online");
  if (!hasLoaded && isOnline) return <Loading label="Opening your album…" />;
  return (
    <EmptyState
      icon={hasLoaded ? "album" : "cloudOff"}
      title={hasLoaded ? "Your album starts here" : "Your album hasn't loaded yet"}
      message={
        hasLoaded
          ? "A coffee, a walk, a weekend away: keep the first one."
          : "It will as soon as the server can be reached."
      }
      action={{ label: "Record a memory", onPress: () => router.push("/memory/new") }}
    />
  );
}
