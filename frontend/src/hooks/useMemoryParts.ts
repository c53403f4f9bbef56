import { useMemo } from "react";
import { shallowEqual } from "react-redux";

import type { Memory, Photo, Place } from "@date-record/core/records/types";

import {
  pairAnswers,
  selectAnswersOf,
  selectPhotosOf,
  type AnsweredQuestion,
} from "@/store/view/memories";

import { useJournalState, useRecord, useSpace } from "./useJournal";

export interface MemoryParts {
  place: Place | undefined;
  placeName: string;
  photos: readonly Photo[];
  questions: AnsweredQuestion[];
  isMine: boolean;
}

/** The records that make up a memory. */
export function useMemoryParts({ id, placeId, authorId }: Memory): MemoryParts {
  const { userId } = useSpace().owner;
  const place = useRecord("place", placeId);
  const photos = useJournalState((state) => selectPhotosOf(state, id), shallowEqual);
  const answers = useJournalState((state) => selectAnswersOf(state, id), shallowEqual);
  const questions = useMemo(() => pairAnswers(answers, userId), [answers, userId]);
  // A pull can end its page between a memory and its place.
  const placeName = place?.name ?? "A place of ours";
  return { place, placeName, photos, questions, isMine: authorId === userId };
}
