import { router } from "expo-router";
import type { ReactElement } from "react";

import { AccountForm } from "@/components/account/AccountForm";
import { AccountScreen } from "@/components/account/AccountScreen";
import { PlatformSignInOption } from "@/components/account/PlatformSignInOption";
import { Button } from "@/components/ui/Button";

export default function SignUpRoute(): ReactElement {
  return (
    <AccountScreen
      pageTitle="Sign up"
      title="Start your journal"
      message="An account each, then pair with a code."
    >
      <AccountForm purpose="signUp" />
      <PlatformSignInOption />
      <Button
        kind="link"
        label="I already have an account"
        onPress={() => router.dismissTo("/sign-in")}
      />
    </AccountScreen>
  );
}
