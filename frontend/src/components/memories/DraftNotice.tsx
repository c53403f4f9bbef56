import type { ReactElement } from "react";

import { Banner } from "@/components/ui/Banner";
import { useConfirm } from "@/components/ui/ConfirmProvider";

type Props = { onDiscard: () => void };

/** Says that a form picked up an earlier draft, and offers to drop it. */
export function DraftNotice({ onDiscard }: Props): ReactElement {
  const confirm = useConfirm();

  async function startOver(): Promise<void> {
    const isSure = await confirm({
      title: "Start over?",
      message: "What you added and haven't saved will be lost.",
      confirmLabel: "Discard draft",
      cancelLabel: "Keep it",
    });
    if (isSure) onDiscard();
  }

  return (
    <Banner
      kind="info"
      icon="edit"
      message="We kept your draft from last time."
      action={{ label: "Start over", onPress: () => void startOver() }}
    />
  );
}
