import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { ReadableNote } from "@date-record/core/records/types";

import { Badge } from "@/components/ui/Badge";
import { useJournalState } from "@/hooks/useJournal";
import { deviceZone } from "@/services/timeZone";
import { selectNoteStage } from "@/store/view/notes";
import { formatInstant } from "@/utils/format";

type Props = { note: ReadableNote; style?: StyleProp<ViewStyle> };

const BADGES = {
  unsent: { label: "Not hidden yet", icon: "clock", tone: "gold" },
  photoFailed: { label: "Photo failed", icon: "warning", tone: "accent" },
  photoElsewhere: { label: "Waiting for its photo", icon: "clock", tone: "gold" },
  hidden: { label: "Hidden", icon: "lock", tone: "secondary" },
  deleting: { label: "Delete pending", icon: "trash", tone: "gold" },
  opened: { label: "Opened", icon: "envelopeOpen", tone: "success" },
} as const;

export function StageBadge({ note, style }: Props): ReactElement {
  const { label, ...look } = BADGES[useJournalState((state) => selectNoteStage(state, note))];
  const when = note.openedAt ? ` ${formatInstant(note.openedAt, deviceZone())}` : "";
  return <Badge {...look} label={label + when} style={style} />;
}
