import type { ReactNode } from "react";

import { PhotoChooser } from "@/components/photos/PhotoChooser";
import type { NewMemory } from "@/hooks/useNewMemory";

import { AnswerField } from "./AnswerField";
import { DateStep } from "./DateStep";
import { NamedPlaceForm } from "./NamedPlaceForm";
import { PlaceStep } from "./PlaceStep";
import { RatingStep } from "./RatingStep";

type Props = { form: NewMemory };

export function StepFields({ form }: Props): ReactNode {
  const { draft, change, changePhotos } = form;
  switch (draft.step) {
    case "photos":
      return (
        <PhotoChooser
          photoIds={draft.photos.map((photo) => photo.id)}
          picking={form.picking}
          onAdd={(added) => changePhotos((photos) => [...photos, ...added])}
          onRemove={(id) => changePhotos((photos) => photos.filter((photo) => photo.id !== id))}
        />
      );
    case "place":
      return draft.isNamingPlace ? <NamedPlaceForm form={form} /> : <PlaceStep form={form} />;
    case "date":
      return <DateStep form={form} />;
    case "questions":
      return draft.questions.map(({ questionKey, questionText }) => (
        <AnswerField
          key={questionKey}
          question={questionText}
          value={draft.answers[questionKey] ?? ""}
          onChange={(answer) => change({ answers: { ...draft.answers, [questionKey]: answer } })}
        />
      ));
    case "rating":
      return <RatingStep form={form} />;
  }
}
