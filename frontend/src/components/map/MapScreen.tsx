import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { PlaceSheet } from "@/components/places/PlaceSheet";
import { useSteadyCallback } from "@/hooks/useSteadyCallback";
import { isNotePin, type Pin } from "@/store/view/map";

import { JournalMap } from "./JournalMap";
import { SameSpotSheet } from "./SameSpotSheet";

export function MapScreen(): ReactElement {
  const [opened, setOpened] = useState<Pin[]>([]);
  const close = (): void => setOpened([]);

  const open = useSteadyCallback((chosen: Pin[]) => {
    const [first] = chosen;
    if (first && chosen.length === 1 && isNotePin(first)) router.push(`/note/${first.id}`);
    else setOpened(chosen);
  });

  return (
    <>
      <JournalMap onOpen={open} />
      {opened.length === 1 && <PlaceSheet placeId={opened[0]!.id} onClose={close} />}
      {opened.length > 1 && (
        <SameSpotSheet pins={opened} onChoose={(pin) => open([pin])} onClose={close} />
      )}
    </>
  );
}
