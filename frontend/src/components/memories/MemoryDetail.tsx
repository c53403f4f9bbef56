import { router } from "expo-router";
import { useDeferredValue, type ReactElement } from "react";

import type { Memory } from "@date-record/core/records/types";

import { PhotoGallery } from "@/components/photos/PhotoGallery";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { useJournalState } from "@/hooks/useJournal";
import { useMemoryParts } from "@/hooks/useMemoryParts";
import { selectPartnerName } from "@/store/view/people";

import { AnswerPair } from "./AnswerPair";
import { DeleteMemoryButton } from "./DeleteMemoryButton";
import { MemoryHeading } from "./MemoryHeading";

type Props = { memory: Memory };

export function MemoryDetail({ memory }: Props): ReactElement {
  const parts = useMemoryParts(memory);
  const { placeName, photos, questions, isMine } = parts;
  const partnerName = useJournalState(selectPartnerName);
  const hasAnswered = questions.some(({ mine }) => mine?.answer.trim());
  // The answers are at the screen's foot or past it, so they can come a frame later.
  const showsAnswers = useDeferredValue(true, false);
  const edit = (): void => router.push(`/memory/${memory.id}/edit`);

  return (
    <Screen
      back
      title="Memory"
      pageTitle={placeName}
      action={isMine && <IconButton icon="edit" label="Edit memory" onPress={edit} />}
      footer={
        !isMine &&
        questions.length > 0 && (
          <Button
            kind={hasAnswered ? "secondary" : "primary"}
            label={hasAnswered ? "Edit your answers" : "Add your answers"}
            onPress={edit}
          />
        )
      }
    >
      <PhotoGallery photoIds={photos.map((photo) => photo.id)} />
      <MemoryHeading memory={memory} parts={parts} partnerName={partnerName} />
      {memory.text.trim() !== "" && (
        <Txt variant="letter" selectable>
          {memory.text.trim()}
        </Txt>
      )}
      {showsAnswers &&
        questions.map((question) => (
          <AnswerPair key={question.questionKey} question={question} partnerName={partnerName} />
        ))}
      {showsAnswers && isMine && <DeleteMemoryButton memory={memory} />}
    </Screen>
  );
}
