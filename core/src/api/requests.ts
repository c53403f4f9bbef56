import { z } from "zod";

import { MIN_PASSWORD_LENGTH, TEXT_LIMITS } from "../limits";
import { nicknameSchema } from "../records/fields";
import { instantSchema, latitudeSchema, longitudeSchema, plainDateSchema } from "../scalars";
import { phrase, prose } from "../text";

// Request bodies that a form fills in, so the form and the route check them alike.

export const emailSchema = phrase("The e-mail address", TEXT_LIMITS.email)
  .toLowerCase()
  .normalize("NFC")
  .regex(/^[^\s@]+@[^\s@]+$/, "That doesn't look like an e-mail address.");

export const signUpSchema = z.object({
  email: emailSchema,
  password: prose("The password", TEXT_LIMITS.password, MIN_PASSWORD_LENGTH),
  nickname: nicknameSchema.optional(),
});

export const PROVIDERS = ["apple", "google"] as const;
export type Provider = (typeof PROVIDERS)[number];

export const passwordProofSchema = z.object({
  password: prose("The password", TEXT_LIMITS.password, 1),
});
export const providerProofSchema = z.object({
  provider: z.enum(PROVIDERS),
  idToken: prose("The identity token", 8192, 1),
  nonce: prose("The nonce", 256, 1).optional(),
});
export const passwordSignInSchema = passwordProofSchema.extend({ email: emailSchema });

export const pairingProfileSchema = z.object({
  nickname: nicknameSchema.optional(),
  startDate: plainDateSchema.nullish(),
});

export const joinSchema = pairingProfileSchema.extend({
  // People paste codes with spaces or hyphens, and some keyboards type full-width letters.
  code: phrase("The code", 64).overwrite((code) =>
    code
      .normalize("NFKC")
      .replace(/[\s\-\u2010-\u2015]/g, "")
      .toUpperCase(),
  ),
});

export const openNoteSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  accuracy: z.number("Accuracy must be a number of metres.").min(0, "Accuracy can't be negative."),
  fixAt: z
    .union([z.number(), instantSchema], "Expected an ISO 8601 time or epoch milliseconds.")
    .transform((time) => (typeof time === "number" ? time : Date.parse(time))),
});

export type SignUpRequest = z.input<typeof signUpSchema>;
export type ProviderProof = z.input<typeof providerProofSchema>;
export type SignInRequest = z.input<typeof passwordSignInSchema> | ProviderProof;
export type OwnershipProof = z.input<typeof passwordProofSchema> | ProviderProof;
export type PairingProfile = z.input<typeof pairingProfileSchema>;
export type JoinRequest = z.input<typeof joinSchema>;
