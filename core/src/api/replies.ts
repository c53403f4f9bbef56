import type { Position } from "../geo";
import type { Category } from "../records/fields";
import type { Couple, OwnUser, PartnerUser } from "../records/types";
import type { Instant, PlainDate } from "../scalars";
import type { Provider } from "./requests";

/** Every refusal's code, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid: 400,
  own_code: 400,
  unauthorized: 401,
  not_paired: 403,
  forbidden: 403,
  wrong_password: 403,
  not_recipient: 403,
  too_far: 403,
  not_found: 404,
  code_unknown: 404,
  email_taken: 409,
  already_paired: 409,
  space_full: 409,
  conflict: 409,
  code_expired: 410,
  too_large: 413,
  unsupported_image: 415,
  fix_stale: 422,
  fix_inaccurate: 422,
  rate_limited: 429,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export interface RefusalBody {
  code: RefusalCode;
  message: string;
  /** With `too_far`. */
  distanceM?: number;
}

export interface HealthReply {
  providers: Provider[];
}

export interface SessionReply {
  token: string;
  user: OwnUser;
}

export interface MeReply {
  user: OwnUser;
  couple: Couple | null;
  partner: PartnerUser | null;
  /** This user's dissolved couples that can still be restored, so a phone knows what to keep. */
  restorable: { coupleId: string; purgeAt: Instant }[];
}

export interface PairCodeReply {
  code: string;
  expiresAt: Instant;
  /** As the server now holds them, so the form shows them again after a restart. */
  nickname: string;
  startDate: PlainDate | null;
}

export interface PlaceSuggestion extends Position {
  /** Present when the couple has saved this place. */
  id?: string;
  name: string;
  category: Category;
  sourceRef: string | null;
  distanceM: number | null;
  /** Tells a town from others of its name, such as "France" or "TX, United States". */
  region?: string;
}
