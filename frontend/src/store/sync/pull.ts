import { isTombstone, type Notification } from "@date-record/core/records/types";

import type { PhotoLibrary } from "../photoLibrary";
import type { Scope } from "../scope";
import { pagePulled } from "../state/cache";
import type { Announce } from "./announcer";
import { deletionNotice } from "./deletionNotice";

/** Brings the cache up to date, page by page. */
export async function pull(scope: Scope, photos: PhotoLibrary, announce: Announce): Promise<void> {
  for (let more = true; more;) {
    const page = await scope.api.pull(scope.owner.coupleId, scope.state().cache.cursor);
    more = page.more;
    // A first or reset pull is history, not news.
    const isNews = scope.state().cache.isWhole && !page.reset;
    const tombstones = page.records.filter(isTombstone);
    const notice = isNews && deletionNotice(scope.state(), tombstones);
    photos.forget(tombstones);
    if (page.reset) await photos.forgetAll();

    // Before the cursor moves, so that an app killed here is told at its next start.
    if (isNews) {
      await announce(
        page.records.filter(
          (record): record is Notification =>
            record.type === "notification" && !isTombstone(record),
        ),
      );
    }
    scope.dispatch(pagePulled(page));
    if (notice) scope.device.showToast(notice);
  }
}
