import type { PairCodeReply, SessionReply } from "@date-record/core/api/replies";
import type {
  JoinRequest,
  OwnershipProof,
  PairingProfile,
  SignInRequest,
  SignUpRequest,
} from "@date-record/core/api/requests";

import { connect } from "@/api/connection";
import { routesOver, type Api } from "@/api/routes";
import type { Device } from "@/services/device";

import { createLifecycle, type Lifecycle } from "./lifecycle";
import type { SignedIn } from "./signedIn";
import type { Space } from "./space";
import { sessionChanged } from "./state/session";
import { eraseUserWork } from "./storage/shelvedWork";
import { ignore } from "./tasks";

/** The app without its screens. Calls that need the server reject with an `ApiError`. */
export interface Journal extends Pick<Lifecycle, "store" | "stop"> {
  /** Reads the device and picks the first screen. Call it again to retry after "blocked". */
  start(): Promise<void>;
  /** The paired journal, or null. */
  space(): Space | null;
  health: Api["health"];
  signUp(request: SignUpRequest): Promise<void>;
  signIn(request: SignInRequest): Promise<void>;
  /** Works offline. Unsent work stays on the device until this user returns. */
  signOut(): Promise<void>;
  requestPairCode(profile: PairingProfile): Promise<PairCodeReply>;
  join(request: JoinRequest): Promise<void>;
  unpair(): Promise<void>;
  deleteAccount(proof: OwnershipProof): Promise<void>;
  /** Pushes and pulls now. It never rejects: `state.link` says how it went. */
  sync(): Promise<void>;
  /** For when the app returns to the foreground or the network comes back. */
  wake(): void;
}

export function createJournal(device: Device): Journal {
  const publicApi = routesOver(connect(device));
  const lifecycle = createLifecycle(device, publicApi);

  function signedIn(): SignedIn {
    const current = lifecycle.signedIn();
    if (!current) throw new Error("Please sign in again.");
    return current;
  }

  const adopt = ({ token, user }: SessionReply): Promise<void> =>
    lifecycle.adopt({ token, user, coupleId: user.coupleId });

  /** A connection of its own, which isn't cut short when the session ends. */
  const partingApi = ({ account }: SignedIn): Api =>
    routesOver(connect({ ...device, token: account.token }));

  /** Runs a call that changes the pairing, then moves the app to match. */
  async function changePairing(call: (api: Api) => Promise<unknown>): Promise<void> {
    const current = signedIn();
    await call(current.api);
    await lifecycle.refresh(current).finally(() => void current.sync());
  }

  return {
    store: lifecycle.store,
    start: lifecycle.start,
    stop: lifecycle.stop,
    space: lifecycle.space,
    health: publicApi.health,
    signUp: async (request) => adopt(await publicApi.signUp(request)),
    signIn: async (request) => adopt(await publicApi.signIn(request)),
    async signOut() {
      const current = signedIn();
      await lifecycle.signOut(current, false);
      partingApi(current).signOut().catch(ignore);
    },
    requestPairCode: async (profile) => signedIn().api.pairCode(profile),
    join: (request) => changePairing((api) => api.join(request)),
    unpair: () => changePairing((api) => api.leave()),
    async deleteAccount(proof) {
      const current = signedIn();
      await partingApi(current).deleteMe(proof);
      await lifecycle.signOut(current, false);
      // The token's revocation can arrive before the reply, and would invite the user back in.
      lifecycle.store.dispatch(sessionChanged({ phase: "signedOut", wasRevoked: false }));
      await eraseUserWork(device, current.account.user.id);
    },
    sync: async () => lifecycle.signedIn()?.sync(),
    wake() {
      lifecycle.signedIn()?.reconnect();
      void lifecycle.signedIn()?.sync();
      void lifecycle.space()?.reconcileReminders();
    },
  };
}
