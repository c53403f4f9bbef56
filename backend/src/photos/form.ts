import type { Position } from "@date-record/core/geo";
import { PHOTO_LIMITS } from "@date-record/core/limits";
import { photoPosition } from "@date-record/core/photos/metadata";
import { WRITABLE_FIELDS } from "@date-record/core/records/fields";
import { idSchema } from "@date-record/core/scalars";
import type { Multipart, MultipartFile } from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import { z } from "zod";

import { sweptAlong } from "../garbage";
import { numberText } from "../http/numberText";
import { optionalPositionFields, positionIn } from "../http/positionText";
import { parseOrRefuse, Refusal } from "../http/refusal";

export type PhotoOwner = { memoryId: string; position: number } | { noteId: string };

export interface PhotoForm {
  id: string;
  owner: PhotoOwner;
  takenAt: string | null;
  takenWhere: Position | null;
  /** The file's bytes. It ends only if the whole form arrived, and throws a `Refusal` otherwise. */
  content: AsyncIterable<Buffer>;
}

export const FORM_LIMITS = { fileSize: PHOTO_LIMITS.bytes, fieldSize: 1024, parts: 32 };
const ROOM_FOR_FIELDS = 64 * 1024;
const WALL_CLOCK = "Expected a time without a zone, as YYYY-MM-DDTHH:mm:ss.";

export const fieldsSchema = z.object({
  id: idSchema,
  memoryId: idSchema.optional(),
  position: numberText(WRITABLE_FIELDS.photo.shape.position.optional()).optional(),
  noteId: idSchema.optional(),
  takenAt: z.iso
    .datetime({ local: true, precision: 0, error: WALL_CLOCK })
    .refine((time) => !time.endsWith("Z"), WALL_CLOCK)
    .optional(),
  ...optionalPositionFields,
});

const tooManyBytes = (): Refusal =>
  new Refusal("too_large", `A photo can be at most ${PHOTO_LIMITS.bytes / 1024 ** 2} MB.`);
const fileNotLast = (): Refusal =>
  new Refusal("invalid", "file: The form must end with one file, named file.");

/** The parser's errors are all the sender's fault, though few of them carry a status. */
function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  return new Refusal("invalid", `The form can't be read: ${(error as Error).message}.`);
}

function ownerIn({ memoryId, position, noteId }: z.output<typeof fieldsSchema>): PhotoOwner {
  if (noteId && !memoryId) return { noteId };
  if (memoryId && !noteId && position !== undefined) return { memoryId, position };
  throw new Refusal("invalid", "Give either memoryId and position, or noteId, before the file.");
}

async function* contentOf(
  { file }: MultipartFile,
  rest: AsyncIterator<Multipart>,
): AsyncGenerator<Buffer> {
  // Past the limit the parser drops bytes in silence until the sender stops.
  file.once("limit", () => file.destroy(tooManyBytes()));
  try {
    yield* sweptAlong(file);
    if (file.truncated) throw tooManyBytes();
    if (!(await rest.next()).done) throw fileNotLast();
  } catch (error) {
    throw refusalOf(error);
  }
}

/** Reads an upload up to the start of its file. */
export async function readPhotoForm(request: FastifyRequest): Promise<PhotoForm> {
  if (!request.isMultipart())
    throw new Refusal("invalid", "Send the photo as multipart/form-data.");
  if (Number(request.headers["content-length"]) > PHOTO_LIMITS.bytes + ROOM_FOR_FIELDS) {
    throw tooManyBytes();
  }

  const parts = request.parts();
  const sent: Record<string, unknown> = {};
  for (;;) {
    const next = await parts.next().catch((error: unknown) => Promise.reject(refusalOf(error)));
    if (next.done) throw fileNotLast();
    const part = next.value;
    if (part.type === "field") {
      if (part.fieldname in sent) throw new Refusal("invalid", `${part.fieldname}: Sent twice.`);
      sent[part.fieldname] = part.value;
      continue;
    }
    if (part.fieldname !== "file") throw fileNotLast();
    const fields = parseOrRefuse(fieldsSchema, sent);
    const position = positionIn(fields);
    return {
      id: fields.id,
      owner: ownerIn(fields),
      takenAt: fields.takenAt ?? null,
      takenWhere: position && photoPosition(position.lat, position.lon),
      content: contentOf(part, parts),
    };
  }
}
