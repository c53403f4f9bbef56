import { selectMe, selectPartnerName } from "@/store/view/people";

import { useJournalState } from "./useJournal";

/** Which partner a user id is, and what they are called. */
export function usePerson(userId: string): { who: "me" | "partner"; name: string } {
  const me = useJournalState(selectMe);
  const partnerName = useJournalState(selectPartnerName);
  return me?.id === userId
    ? { who: "me", name: me.nickname }
    : { who: "partner", name: partnerName };
}
