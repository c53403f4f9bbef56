import type {
  HealthReply,
  MeReply,
  PairCodeReply,
  PlaceSuggestion,
  SessionReply,
} from "@date-record/core/api/replies";
import type {
  JoinRequest,
  OwnershipProof,
  PairingProfile,
  SignInRequest,
  SignUpRequest,
} from "@date-record/core/api/requests";
import type { PullReply, PushReply, PushRequest } from "@date-record/core/api/sync";
import type { Fix } from "@date-record/core/fix";
import type { Position } from "@date-record/core/geo";
import type { Couple, Photo, ReadableNote } from "@date-record/core/records/types";
import type { Instant } from "@date-record/core/scalars";

import type { Connection } from "./connection";

// Enough for the largest photo on a slow mobile link.
const TRANSFER_TIMEOUT_MS = 10 * 60_000;
const PAGE_TIMEOUT_MS = 60_000;

export type PhotoSize = "thumb" | "full";

export interface Api {
  clockOffsetMs(): number;
  health(): Promise<HealthReply & { serverTime: Instant }>;
  signUp(request: SignUpRequest): Promise<SessionReply>;
  signIn(request: SignInRequest): Promise<SessionReply>;
  signOut(): Promise<unknown>;
  me(): Promise<MeReply & { serverTime: Instant }>;
  deleteMe(proof: OwnershipProof): Promise<unknown>;
  pairCode(profile: PairingProfile): Promise<PairCodeReply>;
  join(request: JoinRequest): Promise<{ couple: Couple }>;
  leave(): Promise<{ purgeAt: Instant }>;
  push(request: PushRequest): Promise<PushReply>;
  pull(coupleId: string, since: string | null): Promise<PullReply>;
  openNote(id: string, fix: Fix): Promise<{ note: ReadableNote }>;
  uploadPhoto(
    fields: Record<string, string | number | null>,
    file: Blob,
  ): Promise<{ photo: Photo }>;
  downloadPhoto(id: string, size: PhotoSize): Promise<ArrayBuffer>;
  nearbyPlaces(position: Position): Promise<{ places: PlaceSuggestion[] }>;
  searchPlaces(q: string, near: Position | null): Promise<{ places: PlaceSuggestion[] }>;
}

function photoForm(fields: Record<string, string | number | null>, file: Blob): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null) form.append(name, String(value));
  }
  form.append("file", file);
  return form;
}

export function routesOver({ request, clockOffsetMs }: Connection): Api {
  const post = <Reply>(url: string, data: object): Promise<Reply> =>
    request({ method: "POST", url, data });

  return {
    clockOffsetMs,
    health: () => request({ url: "/health" }),
    signUp: (body) => post("/auth/signup", body),
    signIn: (body) => post("/auth/signin", body),
    signOut: () => post("/auth/signout", {}),
    me: () => request({ url: "/me" }),
    deleteMe: (data) => request({ method: "DELETE", url: "/me", data }),
    pairCode: (body) => post("/pair/code", body),
    join: (body) => post("/pair/join", body),
    leave: () => post("/pair/leave", {}),
    push: (data) => request({ method: "POST", url: "/sync", data, timeout: PAGE_TIMEOUT_MS }),
    pull: (coupleId, since) =>
      request({ url: "/sync", params: { coupleId, since }, timeout: PAGE_TIMEOUT_MS }),
    openNote: (id, fix) => post(`/notes/${id}/open`, fix),
    uploadPhoto: (fields, file) =>
      request({
        method: "POST",
        url: "/photos",
        data: photoForm(fields, file),
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    downloadPhoto: (id, size) =>
      request({
        url: `/photos/${id}`,
        params: { size },
        responseType: "arraybuffer",
        timeout: PAGE_TIMEOUT_MS,
      }),
    nearbyPlaces: ({ lat, lon }) => request({ url: "/places/nearby", params: { lat, lon } }),
    searchPlaces: (q, near) =>
      request({ url: "/places/search", params: { q, lat: near?.lat, lon: near?.lon } }),
  };
}
