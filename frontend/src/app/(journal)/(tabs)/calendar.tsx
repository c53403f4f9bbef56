import type { ReactElement } from "react";

import { Screen } from "@/components/ui/Screen";

export default function CalendarRoute(): ReactElement {
  return <Screen title="Calendar" />;
}
