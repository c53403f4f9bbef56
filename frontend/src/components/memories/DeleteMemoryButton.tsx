import type { ReactElement } from "react";

import type { Memory } from "@date-record/core/records/types";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useConfirm } from "@/components/ui/ConfirmProvider";
import { goBack } from "@/components/ui/ScreenHeader";
import { useSpace } from "@/hooks/useJournal";
import { useLeave } from "@/hooks/useLeave";
import { useSubmit } from "@/hooks/useSubmit";
import { deleteMemory } from "@/store/actions/memories";

type Props = { memory: Memory };

export function DeleteMemoryButton({ memory }: Props): ReactElement {
  const space = useSpace();
  const confirm = useConfirm();
  const deleting = useSubmit();
  const leave = useLeave();

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: "Delete this memory?",
      message: "Its photos and both your answers go with it, for both of you.",
      confirmLabel: "Delete",
    });
    if (isSure && (await deleting.run(() => deleteMemory(space, memory)))) leave(goBack);
  }

  return (
    <>
      {deleting.error && <Banner message={deleting.error} />}
      <Button
        kind="danger"
        label="Delete memory"
        busy={deleting.isBusy}
        onPress={() => void remove()}
      />
    </>
  );
}
