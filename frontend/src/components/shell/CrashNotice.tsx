import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { Txt } from "@/components/ui/Txt";

import { Interruption } from "./Interruption";

type Props = ErrorBoundaryProps;

export function CrashNotice({ error, retry }: Props): ReactElement {
  return (
    <Interruption
      icon="warning"
      title="Something went wrong"
      message="Everything you saved is still here."
      action={{ label: "Try again", onPress: () => void retry() }}
    >
      <Txt variant="small" tone="faint" centered selectable>
        {error.message}
      </Txt>
    </Interruption>
  );
}
