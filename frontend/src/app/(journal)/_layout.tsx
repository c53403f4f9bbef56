import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { stackLook } from "@/components/shell/navigation";
import { useNotifications } from "@/hooks/useNotifications";

/** A screen opened by a link or a reload still has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };

export default function JournalLayout(): ReactElement {
  useNotifications();
  return <Stack {...stackLook} />;
}
