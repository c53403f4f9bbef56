import type { ReactElement } from "react";

import { Banner } from "@/components/ui/Banner";
import { useNotificationsDenied } from "@/hooks/useNotificationsDenied";
import { useSubmit } from "@/hooks/useSubmit";
import { openSystemSettings } from "@/services/systemSettings";

export function PermissionBanner(): ReactElement | null {
  const isDenied = useNotificationsDenied();
  const submit = useSubmit();
  const open = openSystemSettings;
  if (!isDenied) return null;

  if (!open) {
    return (
      <Banner
        kind="info"
        icon="bell"
        message="This browser blocks notifications, so they show only while you're on this page. Allow them in its site settings."
      />
    );
  }
  return (
    <Banner
      icon="bell"
      message={
        submit.error
          ? "Your phone's settings didn't open. Allow notifications for Date Record there."
          : "Notifications are off for this app, so reminders and news from your partner can't reach you."
      }
      action={{ label: "Open system settings", onPress: () => void submit.run(() => open("app")) }}
    />
  );
}
