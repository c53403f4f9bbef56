import type { ReactElement } from "react";

import { Screen } from "@/components/ui/Screen";

export default function NotesRoute(): ReactElement {
  return <Screen title="Notes" />;
}
