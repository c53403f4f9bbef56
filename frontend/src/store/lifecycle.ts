import type { JournalRecord } from "@date-record/core/records/types";

import { failureCode } from "@/api/errors";
import type { Api } from "@/api/routes";
import type { Device } from "@/services/device";

import { runSignedIn, type SignedIn } from "./signedIn";
import type { Space } from "./space";
import { createSpaceSwitch } from "./spaceSwitch";
import { linkChanged } from "./state/link";
import { sessionChanged, type Session } from "./state/session";
import { createPersistedStore, type PersistedStore } from "./state/store";
import { forgetAccount, loadAccount, saveAccount, type Account } from "./storage/accountStorage";
import { createCacheStorage } from "./storage/cacheStorage";
import { datePurges, eraseOverdueWork } from "./storage/shelvedWork";
import { createSerial, ignore } from "./tasks";

/** Moves the app between signed out, unpaired and paired, one step at a time. */
export interface Lifecycle {
  store: PersistedStore["store"];
  signedIn(): SignedIn | null;
  space(): Space | null;
  start(): Promise<void>;
  stop(): Promise<void>;
  adopt(account: Account): Promise<void>;
  /** Asks the server whether, and with whom, the user is paired, and follows its answer. */
  refresh(signedIn: SignedIn): Promise<void>;
  signOut(signedIn: SignedIn, wasRevoked: boolean): Promise<void>;
}

export function createLifecycle(device: Device, publicApi: Api): Lifecycle {
  const cacheStorage = createCacheStorage(device.storage);
  const persisted = createPersistedStore(cacheStorage);
  const { store } = persisted;
  const spaces = createSpaceSwitch(device, persisted, cacheStorage, () => void current?.sync());
  const step = createSerial();
  const inquiry = createSerial();
  let current: SignedIn | null = null;
  let hasAskedWhoIAm = false;

  const show = (session: Session): void => void store.dispatch(sessionChanged(session));

  function stop(): Promise<void> {
    current?.stop();
    current = null;
    return spaces.close();
  }

  async function blockOnStorage(): Promise<void> {
    show({ phase: "blocked", obstacle: "storage" });
    await stop();
  }

  async function settleInto({ account, api }: SignedIn, people: JournalRecord[]): Promise<void> {
    const { user, coupleId } = account;
    if (spaces.current() || coupleId === null) {
      show({ phase: "unpaired", user });
      await spaces.clearDevice();
    }
    if (coupleId === null) return;
    await spaces
      .enter({ userId: user.id, coupleId }, api, people)
      .then(() => show({ phase: "paired", user, coupleId }), blockOnStorage);
  }

  // One question at a time, or a slow "unpaired" could land after "paired" and undo it.
  const refresh = (signedIn: SignedIn): Promise<void> => inquiry(() => followServer(signedIn));

  async function followServer(signedIn: SignedIn): Promise<void> {
    const me = await signedIn.api.me();
    await step(async () => {
      if (signedIn !== current) return;
      hasAskedWhoIAm = true;
      const coupleId = me.couple?.id ?? null;
      if (coupleId !== signedIn.account.coupleId) {
        signedIn.account = { ...signedIn.account, user: me.user, coupleId };
        // If this isn't stored, the next start learns the same from the server.
        await saveAccount(device, signedIn.account).catch(ignore);
        const people = [me.user, me.couple, me.partner].filter((record) => record !== null);
        await settleInto(signedIn, people);
      }
      if (coupleId === null) show({ phase: "unpaired", user: me.user, restorable: me.restorable });
      await datePurges(device, me)
        .then(() => eraseOverdueWork(device, async () => me.serverTime))
        .catch(ignore);
    });
  }

  async function round(signedIn: SignedIn): Promise<void> {
    await step(async () => {});
    if (!spaces.current() || !hasAskedWhoIAm) await refresh(signedIn);
    try {
      if (signedIn === current) await spaces.current()?.exchange();
    } catch (error) {
      if (failureCode(error) !== "not_paired") throw error;
      await refresh(signedIn);
      await spaces.current()?.exchange();
    }
  }

  async function becomeSignedOut(wasRevoked: boolean): Promise<void> {
    void stop();
    show({ phase: "signedOut", wasRevoked });
    await spaces.clearDevice();
  }

  const signOut = (signedIn: SignedIn, wasRevoked: boolean): Promise<void> =>
    step(async () => {
      if (signedIn !== current) return;
      await forgetAccount(device).catch((error: unknown) => {
        // A revoked token is harmless wherever it stays.
        if (!wasRevoked) throw error;
      });
      await becomeSignedOut(wasRevoked);
    });

  async function run(account: Account): Promise<void> {
    await stop();
    hasAskedWhoIAm = false;
    store.dispatch(linkChanged("online"));
    const signedIn = runSignedIn(device, account, {
      round,
      onLink: (link) => store.dispatch(linkChanged(link)),
      onRevoked: (revoked) => void signOut(revoked, true),
    });
    current = signedIn;
    await settleInto(signedIn, [account.user]);
    void signedIn.sync();
  }

  async function start(): Promise<void> {
    const { session } = store.getState();
    if (session.phase !== "starting" && session.phase !== "blocked") return;
    const claim = await device.storage.claim(() =>
      show({ phase: "blocked", obstacle: "otherTab" }),
    );
    if (claim === "insecure") return show({ phase: "blocked", obstacle: "insecure" });
    const [account] = await Promise.all([loadAccount(device), persisted.restoreCache()]);
    if (account) return run(account);
    await becomeSignedOut(false);
    eraseOverdueWork(device, async () => (await publicApi.health()).serverTime).catch(ignore);
  }

  return {
    store,
    signedIn: () => current,
    space: spaces.current,
    start: () => step(() => start().catch(blockOnStorage)),
    stop,
    refresh,
    signOut,
    adopt: (account) =>
      step(async () => {
        await saveAccount(device, account);
        await run(account);
      }),
  };
}
