import { resetPassword } from "../accounts/passwords";
import type { Config } from "../config";
import { openDatabase } from "../db/open";
import { requireJournal } from "./journalCheck";

/** Gives the password alone, so that a script can take it from standard output. */
export async function resetPasswordCommand(config: Config, email: string): Promise<string> {
  await requireJournal(config);
  const db = await openDatabase(config);
  const password = await resetPassword(db, email).finally(() => db.close());
  if (!password) throw new Error(`No account signs in with the address ${email.trim()}.`);
  console.error(`${email.trim()} is signed out everywhere. Their new password:`);
  return password;
}
