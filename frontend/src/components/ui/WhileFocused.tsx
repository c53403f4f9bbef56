import { useIsFocused } from "expo-router";
import { use, useEffect, type ReactNode } from "react";

import { setPageTitle } from "@/services/pageTitle";

import { TabFrame } from "./layout";

type Props = { pageTitle?: string };

/** All of a `Screen` that follows focus, kept apart so that navigating redraws nothing else. */
export function WhileFocused({ pageTitle }: Props): ReactNode {
  const tabFrame = use(TabFrame);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) setPageTitle(pageTitle);
  }, [isFocused, pageTitle]);

  return isFocused && tabFrame?.notices;
}
