import type { ReactElement } from "react";

import { Banner } from "@/components/ui/Banner";
import { useJournalState } from "@/hooks/useJournal";
import { deviceZone } from "@/services/timeZone";
import { formatInstant } from "@/utils/format";

/** One notice for each dissolved couple whose journal the server still keeps, the latest first. */
export function RestoreNotice(): ReactElement {
  const restorable = useJournalState(({ session }) =>
    session.phase === "unpaired" ? session.restorable : undefined,
  );
  const latestFirst = [...(restorable ?? [])].sort((a, b) => b.purgeAt.localeCompare(a.purgeAt));
  return (
    <>
      {latestFirst.map(({ coupleId, purgeAt }, index) => (
        <Banner
          key={coupleId}
          kind="info"
          icon="clock"
          message={`${index === 0 ? "You're no longer paired. Your" : "An earlier"} journal is kept until ${formatInstant(purgeAt, deviceZone())}. Pair with the same person before then, and everything comes back.`}
        />
      ))}
    </>
  );
}
