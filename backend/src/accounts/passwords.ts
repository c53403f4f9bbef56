import { randomBytes } from "node:crypto";

import { emailSchema } from "@date-record/core/api/requests";
import { hash, verify } from "@node-rs/argon2";

import type { Database } from "../db/database";
import { revokeSessions } from "./sessions";

// Keyboards differ in how they compose the same letters.
const canonical = (password: string): string => password.normalize("NFKC");

export function hashPassword(password: string): Promise<string> {
  return hash(canonical(password));
}

/** Takes as long without a hash as with one, so that timing does not tell who has an account. */
export async function isRightPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, canonical(password));
  await hashPassword(password);
  return false;
}

/** Gives a new password and signs the user out everywhere. Null if no account has this address. */
export async function resetPassword(db: Database, email: string): Promise<string | null> {
  const password = randomBytes(10).toString("hex");
  const passwordHash = await hashPassword(password);
  return db.write(async (tx) => {
    const account = await tx.sql
      .updateTable("accounts")
      .set({ password_hash: passwordHash })
      .where("provider", "=", "password")
      .where("login", "=", emailSchema.safeParse(email).data ?? "")
      .returning("id")
      .executeTakeFirst();
    if (!account) return null;
    await revokeSessions(tx, { userId: account.id });
    return password;
  });
}
