import type { ReactElement } from "react";

import { Screen } from "@/components/ui/Screen";

export default function AlbumRoute(): ReactElement {
  return <Screen title="Album" />;
}
