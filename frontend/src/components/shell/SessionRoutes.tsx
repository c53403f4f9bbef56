import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { useJournalState } from "@/hooks/useJournal";

import { BlockedNotice } from "./BlockedNotice";
import { stackLook } from "./navigation";

/** Offers only the routes that the session allows; any other address leads to the first of them. */
export function SessionRoutes(): ReactElement | null {
  const session = useJournalState((state) => state.session);
  const { phase } = session;

  useEffect(() => {
    if (phase !== "starting") SplashScreen.hide();
  }, [phase]);

  // No navigator yet, so that a link into the journal isn't redirected before the session is known.
  if (phase === "starting") return null;
  if (phase === "blocked") return <BlockedNotice obstacle={session.obstacle} />;

  return (
    <Stack {...stackLook}>
      <Stack.Protected guard={phase === "paired"}>
        <Stack.Screen name="(journal)" />
      </Stack.Protected>
      <Stack.Protected guard={phase === "unpaired"}>
        <Stack.Screen name="pairing" />
      </Stack.Protected>
      <Stack.Protected guard={phase !== "signedOut"}>
        <Stack.Screen name="delete-account" />
      </Stack.Protected>
      <Stack.Protected guard={phase === "signedOut"}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
      </Stack.Protected>
    </Stack>
  );
}
