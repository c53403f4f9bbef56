import { router } from "expo-router";
import type { ReactElement } from "react";

import { SignOutButton } from "@/components/account/SignOutButton";
import { InvitationCard } from "@/components/pairing/InvitationCard";
import { JoinCard } from "@/components/pairing/JoinCard";
import { ProfileCard } from "@/components/pairing/ProfileCard";
import { RestoreNotice } from "@/components/pairing/RestoreNotice";
import { Masthead } from "@/components/shell/Masthead";
import { Button } from "@/components/ui/Button";
import { Entrance } from "@/components/ui/Entrance";
import { PersonDot } from "@/components/ui/PersonDot";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { usePairing } from "@/hooks/usePairing";

const DOT = 40;

export default function PairingRoute(): ReactElement {
  const pairing = usePairing();
  const { profile } = pairing;

  return (
    <Screen pageTitle="Pairing">
      <Masthead
        title="Find each other"
        message="Send your code, or enter theirs."
        from={<PersonDot who="me" name={profile.nickname} size={DOT} />}
        to={<PersonDot who="partner" name="?" size={DOT} />}
      />
      <RestoreNotice />
      <Entrance order={1}>
        <ProfileCard profile={profile} onChange={pairing.changeProfile} />
      </Entrance>
      <Entrance order={2}>
        <InvitationCard
          invitation={pairing.invitation}
          problem={pairing.problem}
          onRetry={pairing.retry}
        />
      </Entrance>
      <Txt variant="eyebrow" tone="faint" centered>
        or
      </Txt>
      <Entrance order={3}>
        <JoinCard onJoin={pairing.join} />
      </Entrance>
      <SignOutButton kind="link" />
      <Button kind="danger" label="Delete account" onPress={() => router.push("/delete-account")} />
    </Screen>
  );
}
