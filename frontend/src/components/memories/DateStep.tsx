import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { DateField } from "@/components/ui/DateField";
import type { NewMemory } from "@/hooks/useNewMemory";

import { PlaceSummary } from "./PlaceSummary";

type Props = { form: NewMemory };

export function DateStep({ form: { draft, change, stepProblem } }: Props): ReactElement {
  const isFromPhoto = !draft.isDateChosen && draft.photos.some((photo) => photo.takenAt);
  return (
    <>
      <DateField
        label="Date"
        value={draft.visitDate}
        onChange={(visitDate) => change({ visitDate, isDateChosen: true })}
        hint={isFromPhoto ? "The day your photo was taken." : undefined}
        error={stepProblem}
      />
      {draft.place && (
        <Card eyebrow="You were at">
          <PlaceSummary place={draft.place} />
        </Card>
      )}
    </>
  );
}
