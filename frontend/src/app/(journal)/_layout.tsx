import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { stackOptions } from "@/components/shell/navigation";

/** A screen opened by a link or a reload still has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };

export default function JournalLayout(): ReactElement {
  return <Stack screenOptions={stackOptions} />;
}
