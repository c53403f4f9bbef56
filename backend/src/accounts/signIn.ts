import { randomUUID } from "node:crypto";

import type { SessionReply } from "@date-record/core/api/replies";
import type { SignInRequest, SignUpRequest } from "@date-record/core/api/requests";
import { DEFAULT_NICKNAME, notifPrefsSchema } from "@date-record/core/records/fields";

import type { Database, Sql, Transaction } from "../db/database";
import type { AccountRow } from "../db/schema";
import { Refusal } from "../http/refusal";
import { presentOwnUser } from "../journal/present";
import { findRecord, insertRecord, withDefaults } from "../journal/records";
import { hashPassword, isRightPassword } from "./passwords";
import type { PlatformTokens } from "./platformTokens";
import { createSession } from "./sessions";

const ALL_TOGGLES_ON = Object.fromEntries(
  Object.keys(notifPrefsSchema.shape).map((toggle) => [toggle, true]),
);

type Login = Pick<AccountRow, "provider" | "login">;

const accountWith = (sql: Sql, { provider, login }: Login) =>
  sql
    .selectFrom("accounts")
    .selectAll()
    .where("provider", "=", provider)
    .where("login", "=", login);

/** Gives the new user's id, or null if the login is taken. */
async function createAccount(
  tx: Transaction,
  account: Login & Pick<AccountRow, "password_hash">,
  nickname = DEFAULT_NICKNAME,
): Promise<string | null> {
  const id = randomUUID();
  const created = await tx.sql
    .insertInto("accounts")
    .values({ id, ...account })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!created) return null;
  const fields = {
    email: account.provider === "password" ? account.login : null,
    provider: account.provider,
    nickname,
    birthday: null,
    notifPrefs: ALL_TOGGLES_ON,
    createdAt: new Date().toISOString(),
  };
  await insertRecord(tx.sql, withDefaults({ id, type: "user", authorId: id, fields }));
  return id;
}

async function beginSession(tx: Transaction, userId: string): Promise<SessionReply> {
  const token = await createSession(tx, userId);
  return { token, user: presentOwnUser((await findRecord(tx.sql, userId))!) };
}

export async function signUp(db: Database, request: SignUpRequest): Promise<SessionReply> {
  const passwordHash = await hashPassword(request.password);
  return db.write(async (tx) => {
    const userId = await createAccount(
      tx,
      { provider: "password", login: request.email, password_hash: passwordHash },
      request.nickname,
    );
    if (!userId) throw new Refusal("email_taken", "That e-mail address already has an account.");
    return beginSession(tx, userId);
  });
}

export async function signIn(
  db: Database,
  tokens: PlatformTokens,
  request: SignInRequest,
): Promise<SessionReply> {
  if ("provider" in request) {
    const subject = await tokens.subjectOf(request);
    if (!subject) throw new Refusal("unauthorized", "That sign-in was not accepted.");
    const login = { provider: request.provider, login: subject };
    return db.write(async (tx) => {
      await createAccount(tx, { ...login, password_hash: null });
      return beginSession(tx, (await accountWith(tx.sql, login).executeTakeFirstOrThrow()).id);
    });
  }

  const wrong = () => new Refusal("unauthorized", "The e-mail address or the password is wrong.");
  const login = { provider: "password", login: request.email } as const;
  const checked = await accountWith(db.read, login).executeTakeFirst();
  if (!(await isRightPassword(checked?.password_hash, request.password))) throw wrong();
  return db.write(async (tx) => {
    // A reset that landed while the hash was checked must not leave a session behind.
    const account = await accountWith(tx.sql, login)
      .$if(tx.dialect === "postgres", (query) => query.forShare())
      .executeTakeFirst();
    if (!account || account.password_hash !== checked?.password_hash) throw wrong();
    return beginSession(tx, account.id);
  });
}
