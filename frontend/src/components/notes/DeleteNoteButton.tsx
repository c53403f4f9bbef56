import type { ReactElement } from "react";

import type { Note } from "@date-record/core/records/types";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useConfirm } from "@/components/ui/ConfirmProvider";
import { useSpace } from "@/hooks/useJournal";
import { useSubmit } from "@/hooks/useSubmit";
import { deleteNote } from "@/store/actions/notes";

type Props = { note: Note; onDeleted?: () => void };

export function DeleteNoteButton({ note, onDeleted }: Props): ReactElement {
  const space = useSpace();
  const confirm = useConfirm();
  const submit = useSubmit();

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: "Delete this note?",
      message: "Its words and photo are erased, unless it is opened first.",
      confirmLabel: "Delete",
    });
    if (isSure && (await submit.run(() => deleteNote(space, note)))) onDeleted?.();
  }

  return (
    <>
      {submit.error ? <Banner message={submit.error} /> : null}
      <Button
        kind="danger"
        label="Delete note"
        busy={submit.isBusy}
        onPress={() => void remove()}
      />
    </>
  );
}
