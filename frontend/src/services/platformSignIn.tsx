import type { PlatformSignIn } from "./platformSignInTypes";

/** A browser has none. Each phone has a twin of its own, so neither loads the other's library. */
export const platformSignIn: PlatformSignIn | null = null;
