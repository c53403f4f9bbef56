import { memo, type ReactElement } from "react";

import { AccountCard } from "@/components/settings/AccountCard";
import { LeavingCard } from "@/components/settings/LeavingCard";
import { NotificationToggles } from "@/components/settings/NotificationToggles";
import { PermissionBanner } from "@/components/settings/PermissionBanner";
import { ProfileForm } from "@/components/settings/ProfileForm";
import { SpecialDaysLink } from "@/components/settings/SpecialDaysLink";
import { Entrance } from "@/components/ui/Entrance";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";

export default memo(function SettingsRoute(): ReactElement {
  return (
    <Screen title="Settings">
      <PermissionBanner />
      <Entrance>
        <ProfileForm />
      </Entrance>
      <Entrance order={1}>
        <SpecialDaysLink />
      </Entrance>
      <Entrance order={2}>
        <NotificationToggles />
      </Entrance>
      <AccountCard />
      <LeavingCard />
      <Txt variant="small" tone="faint" centered>
        Maps and places: © OpenStreetMap contributors, GeoNames and Natural Earth.
      </Txt>
    </Screen>
  );
});
