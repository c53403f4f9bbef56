import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { useJournalState } from "@/hooks/useJournal";
import { selectUploadState } from "@/store/view/queue";

import { TILE_TEXT_SCALE } from "./PhotoGrid";

type Props = { photoId: string; style?: StyleProp<ViewStyle> };

const BADGES = {
  queued: { label: "Queued", icon: "clock", tone: "gold" },
  uploading: { label: "Uploading", icon: "refresh", tone: "gold" },
  failed: { label: "Failed", icon: "warning", tone: "accent" },
} as const;

/** Shows nothing once the photo is up. */
export function UploadBadge({ photoId, style }: Props): ReactElement | null {
  const state = useJournalState((journal) => selectUploadState(journal, photoId));
  return state === "done" ? null : (
    <Badge {...BADGES[state]} maxTextScale={TILE_TEXT_SCALE} style={style} />
  );
}
