import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { stackOptions } from "@/components/shell/navigation";
import { inScene } from "@/components/shell/Scene";
import { useNotifications } from "@/hooks/useNotifications";

/** A screen opened by a link or a reload still has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };

export default function JournalLayout(): ReactElement {
  useNotifications();
  return <Stack screenOptions={stackOptions} screenLayout={inScene} />;
}
