import { useEffect, useState } from "react";
import { shallowEqual } from "react-redux";

import type { PlainDate } from "@date-record/core/scalars";
import { MINUTE_MS } from "@date-record/core/time";

import { deviceZone, today } from "@/services/timeZone";
import { onWake } from "@/services/wakeups";

export interface Today {
  today: PlainDate;
  zone: string;
}

const read = (): Today => ({ today: today(), zone: deviceZone() });

/** Today's date and the device's zone, kept current across midnight, sleep and travel. */
export function useToday(): Today {
  const [shown, setShown] = useState(read);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function refresh(): void {
      const now = read();
      setShown((before) => (shallowEqual(before, now) ? before : now));
      clearTimeout(timer);
      timer = setTimeout(refresh, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    refresh();
    const stopListening = onWake(refresh);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, []);

  return shown;
}
