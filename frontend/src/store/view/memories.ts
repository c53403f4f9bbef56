import { createSelector } from "@reduxjs/toolkit";

import { byQuestion, type Question } from "@date-record/core/questions/choose";
import type { Answer, Memory } from "@date-record/core/records/types";

import type { JournalState } from "../state/store";
import { homeId } from "../state/work";
import { selectUploads } from "./queue";
import { groupedBy, selectTable } from "./tables";

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

const newestFirst = (a: Memory, b: Memory): number =>
  compareText(b.visitDate, a.visitDate) ||
  compareText(b.createdAt, a.createdAt) ||
  compareText(a.id, b.id);

export const selectMemories = createSelector(
  [(state: JournalState) => selectTable(state, "memory")],
  (memories) => [...memories.values()].sort(newestFirst),
);

export const selectMemoriesAt = groupedBy("memory", (memory) => memory.placeId, newestFirst);

export const selectPhotosOf = groupedBy(
  "photo",
  (photo) => photo.memoryId,
  (a, b) => a.position - b.position || compareText(a.id, b.id),
);

/** Both partners' answers, in the order of their questions. */
export const selectAnswersOf = groupedBy("answer", (answer) => answer.memoryId, byQuestion);

export const selectHasFailedPhoto = (state: JournalState, memoryId: string): boolean =>
  selectUploads(state).some(({ home, failure }) => failure && homeId(home) === memoryId);

export interface AnsweredQuestion extends Question {
  mine?: Answer;
  theirs?: Answer;
}

/** Each of a memory's questions once, with what either partner said. */
export function pairAnswers(answers: readonly Answer[], myId: string): AnsweredQuestion[] {
  const questions = new Map<string, AnsweredQuestion>();
  for (const answer of answers) {
    const { questionKey, questionText, userId } = answer;
    const question = questions.get(questionKey) ?? { questionKey, questionText };
    questions.set(questionKey, { ...question, [userId === myId ? "mine" : "theirs"]: answer });
  }
  return [...questions.values()];
}

/** The questions asked at a place so far, once for each memory that asked them. */
export function selectQuestionsAskedAt(state: JournalState, placeId: string): string[] {
  return selectMemoriesAt(state, placeId).flatMap(({ id }) => [
    ...new Set(selectAnswersOf(state, id).map((answer) => answer.questionKey)),
  ]);
}
