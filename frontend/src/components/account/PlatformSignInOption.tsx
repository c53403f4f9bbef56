import type { ReactElement } from "react";

import { Banner } from "@/components/ui/Banner";
import { Loading } from "@/components/ui/Loading";
import { Txt } from "@/components/ui/Txt";
import { useJournal } from "@/hooks/useJournal";
import { useOfferedSignIn } from "@/hooks/useOfferedSignIn";
import { useSubmit } from "@/hooks/useSubmit";

/** Serves signing up as well: the first sign-in makes the account. */
export function PlatformSignInOption(): ReactElement | null {
  const journal = useJournal();
  const platform = useOfferedSignIn();
  const submit = useSubmit();
  if (!platform) return null;

  const signIn = (): void =>
    void submit.run(async () => {
      const proof = await platform.prove();
      if (proof) await journal.signIn(proof);
    });

  return (
    <>
      <Txt variant="eyebrow" tone="faint" centered>
        or
      </Txt>
      {submit.error ? <Banner message={submit.error} /> : null}
      {submit.isBusy ? <Loading label="Signing in…" /> : <platform.Button onPress={signIn} />}
    </>
  );
}
