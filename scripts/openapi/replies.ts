import type {
  HealthReply,
  MeReply,
  PairCodeReply,
  PlaceSuggestion,
  RefusalBody,
  SessionReply,
} from "@date-record/core/api/replies";
import type { PullReply, PushReply } from "@date-record/core/api/sync";
import type { Couple, Photo, ReadableNote } from "@date-record/core/records/types";
import type { Instant } from "@date-record/core/scalars";

type NotePhoto = Omit<Photo, "memoryId" | "position"> & { noteId: string };

/** What each JSON route answers, less `serverTime`. `typeSchemas.ts` reads this as source. */
export interface Replies {
  refusal: { error: RefusalBody };
  "GET /health": HealthReply;
  "POST /auth/signup": SessionReply;
  "POST /auth/signin": SessionReply;
  "POST /auth/signout": Record<never, never>;
  "GET /me": MeReply;
  "DELETE /me": Record<never, never>;
  "POST /pair/code": PairCodeReply;
  "POST /pair/join": { couple: Couple };
  "POST /pair/leave": { purgeAt: Instant };
  "GET /sync": PullReply;
  "POST /sync": PushReply;
  "POST /notes/:id/open": { note: ReadableNote };
  "POST /photos": { photo: Photo | NotePhoto };
  "GET /places/nearby": { places: PlaceSuggestion[] };
  "GET /places/search": { places: PlaceSuggestion[] };
}
