import type { Notification } from "@date-record/core/records/types";

import type { Scope } from "../scope";
import { announcedKey } from "../storage/workStorage";
import { ignore } from "../tasks";

// Enough to cover any stretch that a cache saved late could pull a second time.
const REMEMBERED = 500;

export type Announce = (notifications: Notification[]) => Promise<void>;

/** Shows each notification at most once, by noting it in storage before it is shown. */
export function createAnnouncer(scope: Scope, alreadyShown: string[]): Announce {
  const { storage, notifier } = scope.device;
  let shown = alreadyShown;

  return async (notifications) => {
    const fresh = notifications.filter(({ id }) => !shown.includes(id));
    if (fresh.length === 0) return;
    const noted = [...shown, ...fresh.map(({ id }) => id)].slice(-REMEMBERED);
    try {
      await storage.write([[announcedKey(scope.owner), JSON.stringify(noted)]]);
    } catch {
      // The records themselves still arrive; only the alert is given up.
      return;
    }
    shown = noted;
    for (const { kind, subjectId, text } of fresh) {
      if (!scope.isOpen()) return;
      await notifier.send(scope.owner.userId, kind, { subjectId, text }).catch(ignore);
    }
  };
}
