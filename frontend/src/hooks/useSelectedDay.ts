import { useLocalSearchParams, useNavigation } from "expo-router";
import type { BottomTabNavigationProp } from "expo-router/js-tabs";
import { useEffect, useState } from "react";

import { plainDateSchema, type PlainDate } from "@date-record/core/scalars";

type Params = { day?: string };

const SHOWN_WITHIN_MS = 300;

/**
 * The calendar's selected day. It is today whenever the tab is opened or the date turns, unless
 * the address asks for a `day`. A visit to an entry leaves it as it was.
 */
export function useSelectedDay(today: PlainDate): [PlainDate, (day: PlainDate) => void] {
  const navigation = useNavigation<BottomTabNavigationProp<{ calendar: Params }>>();
  const { day: asked } = useLocalSearchParams<Params>();
  const [chosen, setChosen] = useState<PlainDate | null>(null);
  const [seen, setSeen] = useState<{ today: PlainDate; asked?: string }>({ today });

  if (seen.today !== today || seen.asked !== asked) {
    setSeen({ today, asked });
    if (plainDateSchema.safeParse(asked).success) setChosen(asked!);
    else if (seen.today !== today) setChosen(null);
  }

  // Used once, so that the tab doesn't open on that day again. Dropping it redraws every
  // navigator, so that waits until the day is on screen.
  useEffect(() => {
    if (!asked) return;
    const timer = setTimeout(() => navigation.setParams({ day: undefined }), SHOWN_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [asked, navigation]);

  useEffect(() => {
    const stops = [
      navigation.addListener("tabPress", () => setChosen(null)),
      navigation.addListener("blur", () => {
        const { routes, index } = navigation.getState();
        if (routes[index]?.name !== "calendar") setChosen(null);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  return [chosen ?? today, setChosen];
}
