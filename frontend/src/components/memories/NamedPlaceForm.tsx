import type { ReactElement } from "react";

import { PlaceFields } from "@/components/places/PlaceFields";
import type { NewMemory } from "@/hooks/useNewMemory";

import { PinPosition } from "./PinPosition";

type Props = { form: NewMemory };

export function NamedPlaceForm({ form }: Props): ReactElement {
  const { draft, change } = form;
  return (
    <PlaceFields
      name={draft.typedName}
      category={draft.typedCategory}
      nameError={form.stepProblem}
      onName={(typedName) => change({ typedName })}
      onCategory={(typedCategory) => change({ typedCategory })}
    >
      <PinPosition form={form} />
    </PlaceFields>
  );
}
