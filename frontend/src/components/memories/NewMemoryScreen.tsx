import { useEffect, useRef, type ReactElement } from "react";
import type { ScrollView } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { goBack } from "@/components/ui/ScreenHeader";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useNewMemory } from "@/hooks/useNewMemory";

import { DraftNotice } from "./DraftNotice";
import { StepButtons } from "./StepButtons";
import { StepFields } from "./StepFields";
import { StepHeading } from "./StepHeading";

type Props = { placeId?: string };

/** Leaving asks nothing, because the draft is kept. */
export function NewMemoryScreen({ placeId }: Props): ReactElement {
  const form = useNewMemory(placeId);
  const { step, isNamingPlace } = form.draft;
  const scroller = useRef<ScrollView>(null);
  const isFirst = step === "photos";

  useHardwareBack(!isFirst, form.stepBack);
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
      footer={<StepButtons form={form} />}
    >
      <StepHeading step={step} />
      {form.isResumed && <DraftNotice onDiscard={form.startOver} />}
      <StepFields form={form} />
    </Screen>
  );
}
