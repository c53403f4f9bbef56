import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { areNotificationsDenied } from "@/services/notificationPermission";
import { onWake } from "@/services/wakeups";
import { ignore } from "@/store/tasks";

/** Read again on each return to the screen or the app, since it is changed in the system's settings. */
export function useNotificationsDenied(): boolean {
  const [isDenied, setIsDenied] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const read = (): void => void areNotificationsDenied().then(setIsDenied, ignore);
      read();
      return onWake(read);
    }, []),
  );
  return isDenied;
}
