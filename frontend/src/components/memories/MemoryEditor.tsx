import type { ReactElement } from "react";

import type { Memory } from "@date-record/core/records/types";

import { PhotoChooser } from "@/components/photos/PhotoChooser";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { DateField } from "@/components/ui/DateField";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { useDraft } from "@/hooks/useDraft";
import { useSpace } from "@/hooks/useJournal";
import { useMemoryParts } from "@/hooks/useMemoryParts";
import { usePhotoPicking } from "@/hooks/usePhotoPicking";
import { useSubmit } from "@/hooks/useSubmit";
import { useWayBack } from "@/hooks/useWayBack";
import { feelSuccess } from "@/services/haptics";
import { changesKey, reviseMemory, type MemoryChanges } from "@/store/actions/memories";

import { AnswerField } from "./AnswerField";
import { DraftNotice } from "./DraftNotice";
import { StoryField } from "./StoryField";

type Props = { memory: Memory };

const noChanges = (): MemoryChanges => ({ answers: {}, removedPhotoIds: [], addedPhotos: [] });

/** The author edits everything but the place; the partner, their own answers. */
export function MemoryEditor({ memory }: Props): ReactElement {
  const space = useSpace();
  const { placeName, photos, questions, isMine } = useMemoryParts(memory);
  const draft = useDraft(changesKey(memory.id), noChanges);
  const { value: changes, change } = draft;
  const { visitDate = memory.visitDate, text = memory.text, answers } = changes;
  const picking = usePhotoPicking();
  const saving = useSubmit();
  const goBack = useWayBack(`/memory/${memory.id}`);
  // The field at fault may be scrolled out of sight.
  const problem = saving.error ?? Object.values(saving.fieldErrors)[0];
  // Between a save and leaving, the added photos are in both lists.
  const everyId = new Set([...photos, ...changes.addedPhotos].map((photo) => photo.id));
  const photoIds = [...everyId].filter((id) => !changes.removedPhotoIds.includes(id));

  async function save(): Promise<void> {
    if (!(await saving.run(() => reviseMemory(space, memory, changes)))) return;
    feelSuccess();
    goBack();
  }

  return (
    <Screen
      back="close"
      title={isMine ? "Edit memory" : "Your answers"}
      footer={
        <>
          {problem && <Banner message={problem} />}
          <Button
            label="Save"
            busy={saving.isBusy}
            disabled={picking.isBusy}
            onPress={() => void save()}
          />
        </>
      }
    >
      <Txt variant="title" heading={2}>
        {placeName}
      </Txt>
      {draft.wasRestored && <DraftNotice onDiscard={draft.discard} />}
      {isMine && (
        <>
          <PhotoChooser
            photoIds={photoIds}
            picking={picking}
            onAdd={(added) => change((now) => ({ addedPhotos: [...now.addedPhotos, ...added] }))}
            onRemove={(id) =>
              change((now) => ({
                removedPhotoIds: [...now.removedPhotoIds, id],
                addedPhotos: now.addedPhotos.filter((photo) => photo.id !== id),
              }))
            }
          />
          <DateField
            label="Date"
            value={visitDate}
            onChange={(date) => change({ visitDate: date })}
            error={saving.fieldErrors.visitDate}
          />
          <StoryField value={text} onChange={(typed) => change({ text: typed })} />
        </>
      )}
      {questions.map(({ questionKey, questionText, mine }) => (
        <AnswerField
          key={questionKey}
          question={questionText}
          value={answers[questionKey] ?? mine?.answer ?? ""}
          onChange={(answer) => change({ answers: { ...answers, [questionKey]: answer } })}
        />
      ))}
    </Screen>
  );
}
