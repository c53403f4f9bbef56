import { router, type Href } from "expo-router";
import { useEffect } from "react";

import { onNotificationTap } from "@/services/notificationTaps";
import { notifier } from "@/services/notifier";
import { ignore } from "@/store/tasks";

import { useSpace } from "./useJournal";

/** Once paired: asks for permission to notify, and follows taps on notifications. */
export function useNotifications(): void {
  const { userId } = useSpace().owner;
  useEffect(() => {
    notifier.register(userId).catch(ignore);
    return onNotificationTap((route) => router.navigate(route as Href));
  }, [userId]);
}
