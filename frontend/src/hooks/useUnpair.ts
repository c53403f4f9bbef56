import { purgeTimeAfter } from "@date-record/core/retention";
import type { Instant } from "@date-record/core/scalars";

import { failureCode } from "@/api/errors";
import { selectUnsentCount } from "@/store/view/queue";

import { useJournal, useSpace } from "./useJournal";
import { useSubmit, type Submit } from "./useSubmit";

export interface Parting {
  /** When the journal would be deleted, by the server's clock. */
  purgeAt: Instant;
  hasUnsent: boolean;
}

type Unpairing = Pick<Submit, "isBusy" | "error"> & { begin(): void };

export function useUnpair(isSure: (parting: Parting) => Promise<boolean>): Unpairing {
  const journal = useJournal();
  const space = useSpace();
  const { isBusy, error, run } = useSubmit();

  async function unpair(): Promise<void> {
    const { serverTime } = await journal.health();
    // What can still go out should be in the journal that the server keeps.
    await journal.sync();
    const purgeAt = new Date(purgeTimeAfter(Date.parse(serverTime))).toISOString();
    const hasUnsent = selectUnsentCount(space.state()) > 0;
    // The question may outlast this pairing, and its answer must not end the next one.
    if ((await isSure({ purgeAt, hasUnsent })) && journal.space() === space) await journal.unpair();
  }

  function explain(cause: unknown): never {
    if (failureCode(cause) !== "offline") throw cause;
    throw new Error("Unpairing needs a connection. Try again when you're online.", { cause });
  }

  return { isBusy, error, begin: () => void run(() => unpair().catch(explain)) };
}
