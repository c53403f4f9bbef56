import { useEffect, useEffectEvent, useState } from "react";

import type { Position } from "@date-record/core/geo";
import type { Fields, WritableType } from "@date-record/core/records/fields";
import { validateFields } from "@date-record/core/records/validate";

import { today } from "@/services/timeZone";
import { NO_DATE, recordMemory } from "@/store/actions/memories";
import {
  blankDraft,
  isEmptyDraft,
  STEPS,
  withPhotos,
  withPlace,
  type MemoryDraft,
} from "@/store/actions/memoryDraft";
import type { ChosenPlace } from "@/store/actions/places";
import type { PhotoFacts } from "@/store/state/work";
import { selectRecord } from "@/store/view/tables";

import { useDraft } from "./useDraft";
import { useSpace } from "./useJournal";
import { usePhotoPicking, type PhotoPicking } from "./usePhotoPicking";
import { useSearchOrigin, type SearchOrigin } from "./useSearchOrigin";
import { useSubmit } from "./useSubmit";

export interface NewMemory {
  draft: MemoryDraft;
  /** An earlier draft was picked up, and the user is still on the step where it stopped. */
  isResumed: boolean;
  origin: SearchOrigin;
  /** Where a place named by hand will be saved. */
  pin: Position | null;
  picking: PhotoPicking;
  /** What keeps this step from being left, shown beside its field. */
  stepProblem: string | null;
  saveProblem: string | null;
  isSaving: boolean;
  change(patch: Partial<MemoryDraft>): void;
  changePhotos(to: (photos: PhotoFacts[]) => PhotoFacts[]): void;
  /** Opens the form for a place that isn't listed, with what was searched for as its name. */
  startNaming(): void;
  /** Also moves on to the next step. */
  choosePlace(place: ChosenPlace): void;
  next(): void;
  stepBack(): void;
  startOver(): void;
  save(onSaved: (memoryId: string) => void): void;
}

function problemIn(type: WritableType, fields: Fields): string | null {
  const result = validateFields(type, "edit", fields);
  return result.ok ? null : result.problems[0]!.message;
}

function blockerOf(draft: MemoryDraft): string | null {
  switch (draft.step) {
    case "place":
      return draft.isNamingPlace ? problemIn("place", { name: draft.typedName }) : null;
    case "date":
      return draft.visitDate ? problemIn("memory", { visitDate: draft.visitDate }) : NO_DATE;
    case "questions": {
      const problems = draft.questions.map(({ questionKey }) =>
        problemIn("answer", { answer: draft.answers[questionKey] }),
      );
      return problems.find(Boolean) ?? null;
    }
    default:
      return null;
  }
}

/** The five steps of a new memory. With `placeId`, that place starts out chosen. */
export function useNewMemory(placeId?: string): NewMemory {
  const space = useSpace();
  const key = placeId ? `memory/new/${placeId}` : "memory/new";
  const stored = useDraft(key, () => {
    const [blank, state] = [blankDraft(today()), space.state()];
    const place = selectRecord(state, "place", placeId);
    return place ? withPlace(blank, state, place) : blank;
  });
  const { value: draft, change } = stored;
  const [hasMoved, setHasMoved] = useState(false);
  const [wasBlocked, setWasBlocked] = useState(false);
  const origin = useSearchOrigin(draft.photos, draft.step === "place");
  const pin = draft.droppedPin ?? origin.position;
  const picking = usePhotoPicking();
  const saving = useSubmit();
  const index = STEPS.indexOf(draft.step);

  const dropIfEmpty = useEffectEvent(() => {
    if (isEmptyDraft(draft)) space.keepDraft(key, null);
  });
  useEffect(() => () => dropIfEmpty(), []);

  function move(patch: Partial<MemoryDraft>): void {
    setHasMoved(true);
    setWasBlocked(false);
    saving.clear();
    change(patch);
  }

  const choosePlace = (place: ChosenPlace): void =>
    move({ ...withPlace(draft, space.state(), place), step: "date" });

  function next(): void {
    if (blockerOf(draft)) setWasBlocked(true);
    else if (!draft.isNamingPlace) move({ step: STEPS[index + 1] });
    else if (pin) {
      const name = draft.typedName.trim();
      choosePlace({ name, category: draft.typedCategory, ...pin });
    }
  }

  function stepBack(): void {
    if (index > 0)
      move(draft.isNamingPlace ? { isNamingPlace: false } : { step: STEPS[index - 1] });
  }

  return {
    draft,
    isResumed: stored.wasRestored && !hasMoved,
    origin,
    pin,
    picking,
    stepProblem: wasBlocked ? blockerOf(draft) : null,
    saveProblem: saving.error ?? Object.values(saving.fieldErrors)[0] ?? null,
    isSaving: saving.isBusy,
    change,
    startNaming: () =>
      move({ isNamingPlace: true, typedName: draft.typedName || draft.query.trim() }),
    changePhotos: (to) => change((latest) => withPhotos(latest, to(latest.photos), today())),
    choosePlace,
    next,
    stepBack,
    startOver() {
      setWasBlocked(false);
      saving.clear();
      stored.discard();
    },
    save: (onSaved) => void saving.run(() => recordMemory(space, draft, key).then(onSaved)),
  };
}
