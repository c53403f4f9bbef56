import type { ReactElement } from "react";

import { SignOutButton } from "@/components/account/SignOutButton";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { PersonDot } from "@/components/ui/PersonDot";
import { useJournalState } from "@/hooks/useJournal";
import { platformSignIn } from "@/services/platformSignIn";
import { selectMe } from "@/store/view/people";

export function AccountCard(): ReactElement | null {
  const me = useJournalState(selectMe);
  if (!me) return null;
  return (
    <Card eyebrow="Account">
      <ListRow
        leading={<PersonDot who="me" name={me.nickname} size={40} />}
        title={me.nickname}
        detail={me.email ?? `Signed in with ${platformSignIn?.name ?? me.provider}`}
      />
      <SignOutButton kind="secondary" />
    </Card>
  );
}
