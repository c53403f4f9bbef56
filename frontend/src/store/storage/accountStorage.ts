import type { OwnUser } from "@date-record/core/records/types";

import type { Device } from "@/services/device";

const ACCOUNT_KEY = "account";

export interface Account {
  token: string;
  user: OwnUser;
  /** The active couple, as last heard. */
  coupleId: string | null;
}

type Stores = Pick<Device, "storage" | "vault">;

function parse<Value>(json: string | null | undefined): Value | null {
  try {
    return JSON.parse(json ?? "null");
  } catch {
    return null;
  }
}

/** Rejects when storage can't be read, which is not the same as being signed out. */
export async function loadAccount({ storage, vault }: Stores): Promise<Account | null> {
  const [[accountJson], secretJson] = await Promise.all([
    storage.read([ACCOUNT_KEY]),
    vault.read(),
  ]);
  const account = parse<Omit<Account, "token">>(accountJson);
  const secret = parse<{ userId: string; token: string }>(secretJson);
  // The keychain can outlive an uninstall, so a token counts only beside its own user's account.
  return account && secret?.userId === account.user.id ? { ...account, token: secret.token } : null;
}

export async function saveAccount({ storage, vault }: Stores, account: Account): Promise<void> {
  const { token, ...rest } = account;
  await vault.write(JSON.stringify({ userId: account.user.id, token }));
  await storage.write([[ACCOUNT_KEY, JSON.stringify(rest)]]);
}

/** Either half going is enough to sign the device out. */
export async function forgetAccount({ storage, vault }: Stores): Promise<void> {
  const [first, second] = await Promise.allSettled([vault.clear(), storage.remove([ACCOUNT_KEY])]);
  if (first.status === "rejected" && second.status === "rejected") throw first.reason;
}
