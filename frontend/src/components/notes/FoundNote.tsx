import { useEffect, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { ReadableNote } from "@date-record/core/records/types";

import { Txt } from "@/components/ui/Txt";
import { feelSuccess } from "@/services/haptics";
import { speak } from "@/services/screenReader";

import { EnvelopeScene } from "./EnvelopeScene";
import { Letter } from "./Letter";

type Props = { note: ReadableNote; justOpened: boolean };

/** The words are there from the first frame; the seal breaks above them. */
export function FoundNote({ note, justOpened }: Props): ReactElement {
  const isStill = useReducedMotion();

  useEffect(() => {
    if (!justOpened) return;
    feelSuccess();
    speak("The seal breaks. Your note is open.");
  }, [justOpened]);

  return (
    <>
      <EnvelopeScene state={justOpened && !isStill ? "opening" : "open"} />
      <Txt variant="eyebrow" tone={justOpened ? "gold" : "secondary"} centered>
        {justOpened ? "You found it" : "Yours to keep"}
      </Txt>
      <Letter note={note} />
    </>
  );
}
