import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { MeReply } from "@date-record/core/api/replies";
import type { OwnUser } from "@date-record/core/records/types";

/** Why the journal can't start: unreadable storage, another tab, or a page without HTTPS. */
export type Obstacle = "storage" | "otherTab" | "insecure";

export type Session =
  | { phase: "starting" }
  | { phase: "blocked"; obstacle: Obstacle }
  | { phase: "signedOut"; wasRevoked: boolean }
  // `restorable` is left out until the server has answered.
  | { phase: "unpaired"; user: OwnUser; restorable?: MeReply["restorable"] }
  | { phase: "paired"; user: OwnUser; coupleId: string };

export const sessionSlice = createSlice({
  name: "session",
  initialState: { phase: "starting" } as Session,
  reducers: { sessionChanged: (_, { payload }: PayloadAction<Session>) => payload },
});

export const { sessionChanged } = sessionSlice.actions;
