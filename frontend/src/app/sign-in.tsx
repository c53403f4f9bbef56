import { router } from "expo-router";
import type { ReactElement } from "react";

import { AccountForm } from "@/components/account/AccountForm";
import { AccountScreen } from "@/components/account/AccountScreen";
import { PlatformSignInOption } from "@/components/account/PlatformSignInOption";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Txt } from "@/components/ui/Txt";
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
      <PlatformSignInOption />
      <Button kind="link" label="New here? Sign up" onPress={() => router.push("/sign-up")} />
      <Txt variant="small" tone="faint" centered>
        Forgot your password? Ask whoever runs your Date&nbsp;Record server to reset it.
      </Txt>
    </AccountScreen>
  );
}
