import { router } from "expo-router";
import type { ReactElement } from "react";

import { AccountForm } from "@/components/account/AccountForm";
import { AccountScreen } from "@/components/account/AccountScreen";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useJournalState } from "@/hooks/useJournal";

export default function SignInRoute(): ReactElement {
  const wasRevoked = useJournalState(
    ({ session }) => session.phase === "signedOut" && session.wasRevoked,
  );
  return (
    <AccountScreen
      pageTitle="Sign in"
      title="Date Record"
      message="Your places, for just the two of you."
    >
      {wasRevoked && (
        <Banner
          kind="info"
          message="You were signed out. Sign in again, and anything unsent will go out."
        />
      )}
      <AccountForm purpose="signIn" />
      <Button kind="link" label="New here? Sign up" onPress={() => router.push("/sign-up")} />
    </AccountScreen>
  );
}
