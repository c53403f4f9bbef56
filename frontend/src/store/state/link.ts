import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** How the last sync went. */
export type Link = "online" | "offline" | "serverError";

export const linkSlice = createSlice({
  name: "link",
  initialState: "online" as Link,
  reducers: { linkChanged: (_, { payload }: PayloadAction<Link>) => payload },
});

export const { linkChanged } = linkSlice.actions;
