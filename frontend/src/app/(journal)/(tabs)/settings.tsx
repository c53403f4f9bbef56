import type { ReactElement } from "react";

import { SignOutButton } from "@/components/account/SignOutButton";
import { Screen } from "@/components/ui/Screen";

export default function SettingsRoute(): ReactElement {
  return (
    <Screen title="Settings">
      <SignOutButton kind="secondary" />
    </Screen>
  );
}
