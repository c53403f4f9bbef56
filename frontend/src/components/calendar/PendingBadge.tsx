import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { useJournalState } from "@/hooks/useJournal";
import { selectIsPending } from "@/store/view/queue";

type Props = { recordId: string; style?: StyleProp<ViewStyle> };

/** Shows nothing once the server holds the record. */
export function PendingBadge({ recordId, style }: Props): ReactElement | null {
  const isPending = useJournalState((state) => selectIsPending(state, recordId));
  return isPending ? <Badge label="Pending" icon="clock" tone="gold" style={style} /> : null;
}
