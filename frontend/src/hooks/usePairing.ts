import { useEffect, useEffectEvent, useRef, useState } from "react";

import type { PairCodeReply } from "@date-record/core/api/replies";
import {
  joinSchema,
  pairingProfileSchema,
  type PairingProfile,
} from "@date-record/core/api/requests";
import { DEFAULT_NICKNAME, nicknameSchema } from "@date-record/core/records/fields";

import { failureCode, messageOf, type FailureCode } from "@/api/errors";
import { feelSuccess } from "@/services/haptics";
import { amendment } from "@/store/edits";
import type { Space } from "@/store/space";
import { createSerial, ignore } from "@/store/tasks";

import { useJournal, useJournalState } from "./useJournal";

const TYPING_PAUSE_MS = 400;
/** A device whose clock runs ahead must not ask for a code in a loop. */
const SHORTEST_RENEWAL_MS = 60_000;

const JOIN_REFUSALS: Partial<Record<FailureCode, string>> = {
  code_expired: "That code has expired. Ask your partner for a new one.",
  space_full: "That space is already full. A journal holds just two people.",
  own_code: "That's your own code. Send it to your partner, or enter theirs.",
  code_unknown: "We don't know that code. Check it and try again.",
};

export interface Pairing {
  /** What has been typed here, over what the server holds. */
  profile: PairingProfile;
  changeProfile(patch: PairingProfile): void;
  invitation: PairCodeReply | null;
  /** Why there is no code, or why the profile isn't saved. */
  problem: string | null;
  retry(): void;
  join(code: string): Promise<void>;
}

/** Leaves out a field that is still being typed, so it holds up neither the code nor the other. */
function validPart({ nickname, startDate }: PairingProfile): PairingProfile {
  return {
    nickname: nicknameSchema.safeParse(nickname).data,
    startDate: pairingProfileSchema.shape.startDate.safeParse(startDate).data,
  };
}

function saveLate(space: Space, { nickname, startDate }: PairingProfile): Promise<void> {
  const { userId, coupleId } = space.owner;
  const edits = [
    nickname ? amendment({ type: "user", id: userId }, { nickname }) : null,
    startDate ? amendment({ type: "couple", id: coupleId }, { startDate }) : null,
  ];
  return space.save({ edits });
}

/** Keeps a live code on screen, and the server's copy of the profile up to date behind it. */
export function usePairing(): Pairing {
  const journal = useJournal();
  const isOnline = useJournalState((state) => state.link === "online");
  // Only typed fields are sent, so an untouched one never undoes an earlier answer.
  const [profile, setProfile] = useState<PairingProfile>({});
  const [invitation, setInvitation] = useState<PairCodeReply | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [attempt, setAttempt] = useState(0);
  const delivered = useRef(profile);
  // One request at a time, or an older profile could land after a newer one.
  const [inTurn] = useState(createSerial);

  useEffect(() => {
    let isWanted = true;
    let timer = setTimeout(() => inTurn(ask), profile === delivered.current ? 0 : TYPING_PAUSE_MS);

    async function ask(): Promise<void> {
      if (!isWanted) return;
      try {
        const reply = await journal.requestPairCode(validPart(profile));
        delivered.current = profile;
        if (!isWanted) return;
        setInvitation(reply);
        setProblem(null);
        const lifeLeft = Date.parse(reply.expiresAt) - Date.now();
        timer = setTimeout(() => inTurn(ask), Math.max(lifeLeft, SHORTEST_RENEWAL_MS));
      } catch (error) {
        if (failureCode(error) === "already_paired") void journal.sync();
        else if (isWanted) setProblem(messageOf(error));
      }
    }

    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
    // A retry, and the connection coming back, each call for another request.
  }, [journal, inTurn, profile, attempt, isOnline]);

  // The partner can join between a keystroke and its request.
  const onLeave = useEffectEvent(() => {
    const space = journal.space();
    if (space && profile !== delivered.current) saveLate(space, validPart(profile)).catch(ignore);
  });
  useEffect(() => () => onLeave(), []);

  async function join(code: string): Promise<void> {
    const request = joinSchema.parse({ ...profile, code });
    const before = delivered.current;
    // Set first: this screen is gone before a successful join returns.
    delivered.current = profile;
    try {
      await journal.join(request);
      feelSuccess();
    } catch (error) {
      delivered.current = before;
      const refusal = failureCode(error);
      throw new Error((refusal && JOIN_REFUSALS[refusal]) ?? messageOf(error), { cause: error });
    }
  }

  const nickname = invitation?.nickname === DEFAULT_NICKNAME ? undefined : invitation?.nickname;
  return {
    profile: { nickname, startDate: invitation?.startDate, ...profile },
    invitation,
    problem,
    join,
    changeProfile: (patch) => setProfile((before) => ({ ...before, ...patch })),
    retry() {
      setProblem(null);
      setAttempt(attempt + 1);
    },
  };
}
