import { router } from "expo-router";
import type { ReactElement } from "react";

import { DeleteAccountForm } from "@/components/account/DeleteAccountForm";
import { Screen } from "@/components/ui/Screen";
import { useJournalState } from "@/hooks/useJournal";

/** Outside the journal's routes, since an unpaired user needs it too. */
export default function DeleteAccountRoute(): ReactElement {
  const isPaired = useJournalState(({ session }) => session.phase === "paired");
  return (
    <Screen
      title="Delete account"
      back
      onBack={() => router.dismissTo(isPaired ? "/settings" : "/pairing")}
    >
      <DeleteAccountForm />
    </Screen>
  );
}
