import { router } from "expo-router";
import { useEffect, useRef, type ReactElement } from "react";
import type { ScrollView } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { goBack } from "@/components/ui/ScreenHeader";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useNewMemory } from "@/hooks/useNewMemory";
import { feelSuccess } from "@/services/haptics";

import { DraftNotice } from "./DraftNotice";
import { StepFields } from "./StepFields";
import { StepHeading } from "./StepHeading";

type Props = { placeId?: string };

function showSaved(memoryId: string): void {
  feelSuccess();
  router.replace(`/memory/${memoryId}`);
}

/** Leaving asks nothing, because the draft is kept. */
export function NewMemoryScreen({ placeId }: Props): ReactElement {
  const form = useNewMemory(placeId);
  const { step, isNamingPlace } = form.draft;
  const scroller = useRef<ScrollView>(null);
  const isFirst = step === "photos";
  // The date and the place's name show their problem beside the field.
  const hasOneField = step === "date" || isNamingPlace;
  const problem = form.saveProblem ?? (hasOneField ? null : form.stepProblem);

  useHardwareBack(form.stepBack);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step, isNamingPlace]);

  return (
    <Screen
      title="New memory"
      back={isFirst ? "close" : true}
      onBack={isFirst ? goBack : form.stepBack}
      action={!isFirst && <IconButton icon="close" label="Close" onPress={goBack} />}
      scrollRef={scroller}
      footer={
        <>
          {problem && <Banner message={problem} />}
          {step === "rating" ? (
            <Button label="Save memory" busy={form.isSaving} onPress={() => form.save(showSaved)} />
          ) : (
            <Button
              label="Next"
              disabled={form.picking.isBusy || (isNamingPlace && !form.origin.position)}
              onPress={form.next}
            />
          )}
        </>
      }
    >
      <StepHeading step={step} />
      {form.isResumed && <DraftNotice onDiscard={form.startOver} />}
      <StepFields form={form} />
    </Screen>
  );
}
