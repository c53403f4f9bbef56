import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen title="Page not found" back>
      <EmptyState
        icon="map"
        title="That's off the map"
        message="The link may be old or mistyped."
        action={{ label: "Go to the start", onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
