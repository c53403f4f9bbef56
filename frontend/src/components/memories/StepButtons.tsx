import { router } from "expo-router";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useLeave } from "@/hooks/useLeave";
import type { NewMemory } from "@/hooks/useNewMemory";
import { feelSuccess } from "@/services/haptics";

type Props = { form: NewMemory };

export function StepButtons({ form }: Props): ReactElement {
  const { step, place, isNamingPlace } = form.draft;
  const isChoosingPlace = step === "place" && !isNamingPlace;
  // Steps with one field show their problem beside it; an answer at fault may be out of sight.
  const problem = step === "questions" ? form.stepProblem : form.saveProblem;
  const leave = useLeave();

  function showSaved(memoryId: string): void {
    feelSuccess();
    leave(() => router.replace(`/memory/${memoryId}`));
  }

  return (
    <>
      {problem && <Banner message={problem} />}
      {isChoosingPlace && (
        <Button
          kind="secondary"
          icon="pin"
          label="Name a place yourself"
          onPress={form.startNaming}
        />
      )}
      {step === "rating" ? (
        <Button label="Save memory" busy={form.isSaving} onPress={() => form.save(showSaved)} />
      ) : (
        (place || !isChoosingPlace) && (
          <Button
            label="Next"
            disabled={form.picking.isBusy || (isNamingPlace && !form.pin)}
            onPress={form.next}
          />
        )
      )}
    </>
  );
}
