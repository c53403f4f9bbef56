import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { useJournalState } from "@/hooks/useJournal";
import { selectHasFailedPhoto } from "@/store/view/memories";
import { selectIsPending } from "@/store/view/queue";

type Props = { memoryId: string; style?: StyleProp<ViewStyle> };

/** Shows nothing once the server holds the memory, its answers and its photos. */
export function MemoryBadge({ memoryId, style }: Props): ReactElement | null {
  const isPending = useJournalState((state) => selectIsPending(state, memoryId));
  const hasFailed = useJournalState((state) => selectHasFailedPhoto(state, memoryId));
  if (hasFailed) return <Badge label="Upload failed" icon="warning" tone="accent" style={style} />;
  return isPending ? <Badge label="Pending" icon="clock" tone="gold" style={style} /> : null;
}
