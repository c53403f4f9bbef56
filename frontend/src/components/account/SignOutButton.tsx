import type { ReactElement } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useConfirm } from "@/components/ui/ConfirmProvider";
import { useJournal, useJournalState } from "@/hooks/useJournal";
import { useSubmit } from "@/hooks/useSubmit";
import { selectUnsentCount } from "@/store/view/queue";

type Props = { kind: "link" | "secondary" };

export function SignOutButton({ kind }: Props): ReactElement {
  const journal = useJournal();
  const confirm = useConfirm();
  const submit = useSubmit();
  const hasUnsent = useJournalState((state) => selectUnsentCount(state) > 0);

  async function signOut(): Promise<void> {
    const isSure =
      !hasUnsent ||
      (await confirm({
        title: "Some changes aren't sent yet",
        message: "They stay on this device, out of sight, and go out when you sign in here again.",
        confirmLabel: "Sign out anyway",
      }));
    if (isSure) await submit.run(journal.signOut);
  }

  return (
    <>
      {submit.error ? <Banner message={submit.error} /> : null}
      <Button kind={kind} label="Sign out" busy={submit.isBusy} onPress={() => void signOut()} />
    </>
  );
}
