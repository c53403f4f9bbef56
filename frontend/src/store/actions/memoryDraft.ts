import type { Position } from "@date-record/core/geo";
import { visitDateOf } from "@date-record/core/photos/metadata";
import { isSamePlace } from "@date-record/core/places/samePlace";
import { chooseQuestions, type Question } from "@date-record/core/questions/choose";
import type { Category } from "@date-record/core/records/fields";
import type { PlainDate } from "@date-record/core/scalars";

import type { JournalState } from "../state/store";
import type { PhotoFacts } from "../state/work";
import { selectMemories, selectQuestionsAskedAt } from "../view/memories";
import { selectSavedPlace } from "../view/places";
import type { ChosenPlace } from "./places";

export const STEPS = ["photos", "place", "date", "questions", "rating"] as const;
export type Step = (typeof STEPS)[number];

/** A new memory, part way through its steps. */
export interface MemoryDraft {
  step: Step;
  photos: PhotoFacts[];
  query: string;
  isNamingPlace: boolean;
  typedName: string;
  typedCategory: Category;
  /** Null until the user moves the pin from where it starts. */
  droppedPin: Position | null;
  place: ChosenPlace | null;
  visitDate: PlainDate | null;
  /** Until the user sets the date, it follows the photos. */
  isDateChosen: boolean;
  questions: Question[];
  /** By question key. */
  answers: Record<string, string>;
  /** Null until the user taps a star. */
  stars: number | null;
  text: string;
}

export function blankDraft(today: PlainDate): MemoryDraft {
  return {
    step: "photos",
    photos: [],
    query: "",
    isNamingPlace: false,
    typedName: "",
    typedCategory: "other",
    droppedPin: null,
    place: null,
    visitDate: today,
    isDateChosen: false,
    questions: [],
    answers: {},
    stars: null,
    text: "",
  };
}

/** Nothing was picked, chosen or typed, so there is nothing to come back to. */
export const isEmptyDraft = ({ photos, place, typedName }: MemoryDraft): boolean =>
  photos.length === 0 && !place && typedName.trim() === "";

export function withPhotos(
  draft: MemoryDraft,
  photos: PhotoFacts[],
  today: PlainDate,
): MemoryDraft {
  const visitDate = draft.isDateChosen ? draft.visitDate : visitDateOf(photos, today);
  return { ...draft, photos, visitDate };
}

/** Questions that already have an answer stay when the place changes, so nothing typed is lost. */
export function withPlace(
  draft: MemoryDraft,
  state: JournalState,
  chosen: ChosenPlace,
): MemoryDraft {
  const saved = selectSavedPlace(state, chosen);
  const { name, category, lat, lon, sourceRef } = saved ?? chosen;
  const place = { id: saved?.id, name, category, lat, lon, sourceRef };
  const questions = chooseQuestions(place, {
    asked: saved ? selectQuestionsAskedAt(state, saved.id) : [],
    turn: selectMemories(state).length,
    keep: Object.keys(draft.answers).filter((key) => draft.answers[key]?.trim()),
  });
  // Stars given to one place must not overwrite the rating of another.
  const stars = draft.place && isSamePlace(draft.place, place) ? draft.stars : null;
  return { ...draft, place, questions, stars, isNamingPlace: false };
}
