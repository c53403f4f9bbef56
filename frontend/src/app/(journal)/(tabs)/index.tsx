import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingPlus } from "@/components/ui/FloatingPlus";
import { Screen } from "@/components/ui/Screen";

export default function MapRoute(): ReactElement {
  return (
    <Screen
      title="Map"
      floating={<FloatingPlus label="New memory" onPress={() => router.push("/memory/new")} />}
    >
      <EmptyState icon="pin" title="No places yet — record your first date." />
    </Screen>
  );
}
