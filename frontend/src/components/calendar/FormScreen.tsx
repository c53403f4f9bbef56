import type { ReactElement, ReactNode } from "react";

import { DraftNotice } from "@/components/memories/DraftNotice";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import type { Question } from "@/components/ui/ConfirmDialog";
import { useConfirm } from "@/components/ui/ConfirmProvider";
import { Screen } from "@/components/ui/Screen";
import type { Draft } from "@/hooks/useDraft";
import type { Submit } from "@/hooks/useSubmit";
import { feelSuccess } from "@/services/haptics";

type Props = {
  title: string;
  draft: Pick<Draft<object>, "wasRestored" | "discard">;
  submit: Submit;
  onSave: () => Promise<void>;
  /** For a record that exists already. */
  removal?: Omit<Question, "confirmLabel"> & { label: string; onDelete: () => Promise<void> };
  children: ReactNode;
};

/** The frame of the entry and special day forms: the draft's notice, Save, and Delete. */
export function FormScreen({
  title,
  draft,
  submit,
  onSave,
  removal,
  children,
}: Props): ReactElement {
  const confirm = useConfirm();
  // The field at fault may be scrolled out of sight.
  const problem = submit.error ?? Object.values(submit.fieldErrors)[0];

  async function save(): Promise<void> {
    if (await submit.run(onSave)) feelSuccess();
  }

  async function remove({ title, message, onDelete }: NonNullable<typeof removal>): Promise<void> {
    if (await confirm({ title, message, confirmLabel: "Delete" })) await submit.run(onDelete);
  }

  return (
    <Screen
      back="close"
      title={title}
      footer={
        <>
          {problem && <Banner message={problem} />}
          <Button label="Save" busy={submit.isBusy} onPress={() => void save()} />
        </>
      }
    >
      {draft.wasRestored && <DraftNotice onDiscard={draft.discard} />}
      {children}
      {removal && (
        <Button kind="danger" label={removal.label} onPress={() => void remove(removal)} />
      )}
    </Screen>
  );
}
