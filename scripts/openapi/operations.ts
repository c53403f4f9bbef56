import { fieldsSchema as photoFields } from "@date-record/backend/photos/form";
import { changeSchema, pushSchema } from "@date-record/backend/sync/push";
import type { RefusalCode } from "@date-record/core/api/replies";
import {
  openNoteSchema,
  passwordProofSchema,
  passwordSignInSchema,
  providerProofSchema,
} from "@date-record/core/api/requests";
import { SYNC_LIMITS } from "@date-record/core/limits";
import { DESCRIPTIONS } from "@date-record/core/records/descriptions";
import { WRITABLE_FIELDS, type WritableType } from "@date-record/core/records/fields";
import { z } from "zod";

/** What a route's registration does not say. */
export interface Operation {
  id: string;
  summary: string;
  isPublic?: true;
  /** For a route that checks its body itself, or in stages. */
  body?: z.ZodType;
  isMultipart?: true;
  /** For an answer that is not JSON. */
  success?: Record<number, object>;
  /** Beyond those that follow from taking a token, a query or a body. */
  refusals?: RefusalCode[];
}

const envelope = changeSchema.omit({ fields: true }).extend({
  changeId: pushSchema.shape.changes.element.shape.changeId,
});

function changesTo(type: WritableType): z.ZodType[] {
  const fields: z.ZodObject = WRITABLE_FIELDS[type];
  const put = envelope.extend({ op: z.literal("put"), type: z.literal(type) });
  const changes = {
    create: put.extend({ fields }),
    edit: put.extend({ fields: fields.partial() }),
    delete: put.extend({ op: z.literal("delete") }),
  };
  return DESCRIPTIONS[type].operations.map((operation) =>
    changes[operation].meta({ title: `${operation} ${type}` }),
  );
}

const anyChange = z.union(changeSchema.shape.type.options.flatMap(changesTo));

export const OPERATIONS: Record<string, Operation> = {
  "GET /health": {
    id: "health",
    summary: "Shows that the server is up, and which platform sign-ins are on",
    isPublic: true,
  },
  "POST /auth/signup": {
    id: "signUp",
    summary: "Creates an account and a session",
    isPublic: true,
    refusals: ["email_taken", "rate_limited"],
  },
  "POST /auth/signin": {
    id: "signIn",
    summary: "Starts a session, with a password or a platform's token",
    isPublic: true,
    body: z.union([passwordSignInSchema, providerProofSchema]),
    refusals: ["unauthorized", "rate_limited"],
  },
  "POST /auth/signout": { id: "signOut", summary: "Revokes this token" },
  "GET /me": { id: "getMe", summary: "The caller, with the couple and the partner while paired" },
  "DELETE /me": {
    id: "deleteAccount",
    summary: "Erases the account and every journal that it shared",
    body: z.union([passwordProofSchema, providerProofSchema]),
    refusals: ["wrong_password", "rate_limited"],
  },
  "POST /pair/code": {
    id: "getPairingCode",
    summary: "The caller's pairing code, the same while it lasts",
    refusals: ["already_paired"],
  },
  "POST /pair/join": {
    id: "joinCouple",
    summary: "Pairs the caller with a code's owner",
    refusals: [
      "already_paired",
      "code_unknown",
      "own_code",
      "space_full",
      "code_expired",
      "rate_limited",
    ],
  },
  "POST /pair/leave": {
    id: "leaveCouple",
    summary: "Ends both partners' access, and sets the journal's purge date",
    refusals: ["not_paired"],
  },
  "GET /sync": {
    id: "pull",
    summary: "A page of the records that changed since a cursor",
    refusals: ["not_paired"],
  },
  "POST /sync": {
    id: "push",
    summary: "Applies changes in order. A bad change is rejected alone, in its result",
    body: pushSchema.extend({ changes: z.array(anyChange).max(SYNC_LIMITS.changes) }),
    refusals: ["not_paired"],
  },
  "GET /live": {
    id: "live",
    summary: "A WebSocket that says when to pull",
    isPublic: true,
    success: {
      101: { description: 'Send `{"token"}` within 5 s. Each hint is `{"changed": true}`.' },
    },
    refusals: ["invalid"],
  },
  "POST /notes/:id/open": {
    id: "openNote",
    summary: "Opens a note for its recipient, given a fresh fix near it",
    body: openNoteSchema,
    refusals: [
      "not_paired",
      "not_found",
      "not_recipient",
      "fix_stale",
      "fix_inaccurate",
      "too_far",
      "rate_limited",
    ],
  },
  "POST /photos": {
    id: "uploadPhoto",
    summary: "Stores a photo of a memory (memoryId and position) or of a note (noteId)",
    body: photoFields.extend({
      file: z.file().describe("JPEG, PNG, WebP or HEIC. The last part."),
    }),
    isMultipart: true,
    refusals: ["not_paired", "forbidden", "not_found", "conflict", "unsupported_image"],
  },
  "GET /photos/:id": {
    id: "getPhoto",
    summary: "An upright copy without metadata, 480 or 2560 px at most",
    success: { 200: { description: "The photo.", content: { "image/jpeg": {} } } },
    refusals: ["not_found"],
  },
  "GET /places/nearby": {
    id: "nearbyPlaces",
    summary: "Up to 10 places within 300 m, nearest first",
    refusals: ["not_paired"],
  },
  "GET /places/search": {
    id: "searchPlaces",
    summary: "Up to 20 places by name: whole-name matches first, then nearer ones",
    refusals: ["not_paired"],
  },
};
