import { PHOTO_LIMITS } from "@date-record/core/limits";

import type { PickedPhoto } from "@/services/pickedPhoto";

import type { Space } from "../space";
import type { PhotoFacts } from "../state/work";

const LIMIT_MB = PHOTO_LIMITS.bytes / 2 ** 20;
const UNMEASURED = { width: 0, height: 0 };

export interface Intake {
  photos: PhotoFacts[];
  /** One sentence for each thing that was left out. */
  problems: string[];
}

function refusalOf({ bytes, mimeType }: PickedPhoto): string | null {
  if (mimeType && !mimeType.startsWith("image/")) return "isn't an image";
  if (bytes !== null && bytes > PHOTO_LIMITS.bytes) return `is larger than ${LIMIT_MB} MB`;
  return null;
}

async function keep(space: Space, picked: PickedPhoto): Promise<PhotoFacts> {
  const id = space.newId();
  const metadata = await picked.readMetadata();
  await space.photos.keep(id, picked.source);
  return { id, ...(picked.size ?? UNMEASURED), ...metadata };
}

/** Copies up to `room` picked photos into app storage, in order. One bad file spoils no other. */
export async function takeInPhotos(
  space: Space,
  selection: readonly PickedPhoto[],
  room: number,
): Promise<Intake> {
  const intake: Intake = { photos: [], problems: [] };
  for (const [index, picked] of selection.entries()) {
    if (intake.photos.length === room) {
      const fits = room === 1 ? "1 more photo fits" : `${room} more photos fit`;
      const extra = selection.length - index;
      const last = extra === 1 ? "one was" : `${extra} were`;
      intake.problems.push(`Only ${fits}, so the last ${last} left out.`);
      break;
    }
    const leaveOut = (reason: string): void => {
      const name = picked.name ? `“${picked.name}”` : `Photo ${index + 1}`;
      intake.problems.push(`${name} ${reason}, so it was left out.`);
    };
    const refusal = refusalOf(picked);
    if (refusal) leaveOut(refusal);
    else {
      await keep(space, picked).then(
        (photo) => intake.photos.push(photo),
        () => leaveOut("couldn't be read or stored on this device"),
      );
    }
  }
  return intake;
}
