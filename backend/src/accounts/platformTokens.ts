import { hash } from "node:crypto";

import { PROVIDERS, type Provider, type ProviderProof } from "@date-record/core/api/requests";
import { createRemoteJWKSet, errors, jwtVerify } from "jose";

import type { Config } from "../config";

const ISSUERS: Record<Provider, string[]> = {
  apple: ["https://appleid.apple.com"],
  google: ["https://accounts.google.com", "accounts.google.com"],
};

/** jose's codes for a key server that is down or talks nonsense: no fault of the token's. */
const KEY_SERVER_FAULTS = [errors.JOSEError, errors.JWKSTimeout, errors.JWKSInvalid].map(
  ({ code }) => code,
);

export interface PlatformTokens {
  /** The sign-ins that have client ids. */
  providers: Provider[];
  /** Whom the token names, or null if it is not good. */
  subjectOf(proof: ProviderProof, maxAgeSeconds?: number): Promise<string | null>;
}

export function platformTokens(settings: Config["providers"]): PlatformTokens {
  const providers = PROVIDERS.filter((provider) => settings[provider].clientIds.length > 0);
  const keySets = new Map(
    providers.map((provider) => [
      provider,
      createRemoteJWKSet(new URL(settings[provider].keysUrl)),
    ]),
  );

  return {
    providers,
    async subjectOf({ provider, idToken, nonce }, maxAgeSeconds) {
      const keys = keySets.get(provider);
      if (!keys) return null;
      try {
        const { payload } = await jwtVerify(idToken, keys, {
          algorithms: ["RS256", "ES256"],
          issuer: ISSUERS[provider],
          audience: settings[provider].clientIds,
          requiredClaims: ["exp", "sub"],
          maxTokenAge: maxAgeSeconds,
          clockTolerance: 5,
        });
        // The platform gets only the nonce's SHA-256, so a copy of its token signs nobody in.
        // Google's library takes no nonce from the app, and may add one of its own.
        const isOurs = nonce
          ? payload.nonce === hash("sha256", nonce)
          : provider === "google" || payload.nonce === undefined;
        return isOurs && typeof payload.sub === "string" ? payload.sub : null;
      } catch (error) {
        if (error instanceof errors.JOSEError && !KEY_SERVER_FAULTS.includes(error.code)) {
          return null;
        }
        throw error;
      }
    },
  };
}
