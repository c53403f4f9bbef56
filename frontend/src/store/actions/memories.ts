import { PHOTO_LIMITS } from "@date-record/core/limits";
import type { Memory, Photo } from "@date-record/core/records/types";
import type { PlainDate } from "@date-record/core/scalars";

import { amendment, creation, deletion, InvalidFields, type Edit } from "../edits";
import type { Save } from "../save";
import type { Space } from "../space";
import type { PhotoFacts } from "../state/work";
import { pairAnswers, selectAnswersOf, selectPhotosOf } from "../view/memories";
import { selectCouple } from "../view/people";
import type { MemoryDraft } from "./memoryDraft";
import { placeToUse, ratingEdit } from "./places";

/** What an edit form has touched. The rest is left as it is, whoever changed it meanwhile. */
export interface MemoryChanges {
  visitDate?: PlainDate | null;
  text?: string;
  /** This user's answers, by question key. */
  answers: Record<string, string>;
  removedPhotoIds: string[];
  addedPhotos: PhotoFacts[];
}

export const NO_DATE = "Choose the day you were there.";

/** Where a memory's unsaved changes are kept. */
export const changesKey = (memoryId: string): string => `memory/${memoryId}`;

function requireDate(date: PlainDate | null): PlainDate {
  if (date) return date;
  throw new InvalidFields([{ field: "visitDate", message: NO_DATE }]);
}

const homed = (photos: PhotoFacts[], memoryId: string, from: number): Save["photos"] =>
  photos.map((photo, index) => ({ photo, home: { memoryId, position: from + index } }));

/** Saves the place, memory, answers, rating and photos as one, and gives the memory's id. */
export async function recordMemory(
  space: Space,
  draft: MemoryDraft,
  draftKey: string,
): Promise<string> {
  if (!draft.place) throw new Error("Choose a place first.");
  const place = placeToUse(space, draft.place);
  const memoryId = space.newId();
  const visitDate = requireDate(draft.visitDate);
  await space.save({
    edits: [
      place.edit,
      creation("memory", memoryId, { placeId: place.id, visitDate, text: draft.text }),
      // Skipped questions are stored too, so that the partner gets the same three.
      ...draft.questions.map((question) => {
        const answer = draft.answers[question.questionKey] ?? "";
        return creation("answer", space.newId(), { memoryId, ...question, answer });
      }),
      draft.stars === null ? null : ratingEdit(space, place.id, draft.stars),
    ],
    photos: homed(draft.photos, memoryId, 0),
    draft: draftKey,
  });
  return memoryId;
}

function answerEdits(space: Space, memoryId: string, typed: Record<string, string>): Save["edits"] {
  const questions = pairAnswers(selectAnswersOf(space.state(), memoryId), space.owner.userId);
  return questions.map(({ questionKey, questionText, mine }) => {
    const answer = typed[questionKey];
    if (answer === undefined) return null;
    if (mine) return amendment(mine, { answer });
    const fields = { memoryId, questionKey, questionText, answer };
    return answer.trim() ? creation("answer", space.newId(), fields) : null;
  });
}

/** New photos go last. The others close up only when the positions after them run out. */
function roomAfter(kept: Photo[], added: number): { from: number; moves: (Edit | null)[] } {
  if (kept.length + added > PHOTO_LIMITS.perMemory) {
    throw new Error(`A memory holds at most ${PHOTO_LIMITS.perMemory} photos. Remove some first.`);
  }
  const next = (kept.at(-1)?.position ?? -1) + 1;
  if (next + added <= PHOTO_LIMITS.perMemory) return { from: next, moves: [] };
  return {
    from: kept.length,
    moves: kept.map((photo, position) => amendment(photo, { position })),
  };
}

export async function reviseMemory(
  space: Space,
  memory: Memory,
  changes: MemoryChanges,
): Promise<void> {
  const { visitDate = memory.visitDate, text = memory.text, addedPhotos } = changes;
  const photos = selectPhotosOf(space.state(), memory.id);
  const removed = photos.filter(({ id }) => changes.removedPhotoIds.includes(id));
  const kept = photos.filter((photo) => !removed.includes(photo));
  const { from, moves } = roomAfter(kept, addedPhotos.length);
  await space.save({
    edits: [
      amendment(memory, { visitDate: requireDate(visitDate), text }),
      ...answerEdits(space, memory.id, changes.answers),
      ...removed.map(deletion),
      ...moves,
    ],
    photos: homed(addedPhotos, memory.id, from),
    draft: changesKey(memory.id),
  });
}

/** The server deletes its photos and answers with it. */
export const deleteMemory = (space: Space, memory: Memory): Promise<void> =>
  space.save({ edits: [deletion(memory)], draft: changesKey(memory.id) });

/** Null goes back to the newest photo. */
export async function chooseCover(space: Space, albumCoverPhotoId: string | null): Promise<void> {
  const couple = selectCouple(space.state());
  if (!couple) throw new Error("Your journal is still loading. Try again in a moment.");
  await space.save({ edits: [amendment(couple, { albumCoverPhotoId })] });
}
