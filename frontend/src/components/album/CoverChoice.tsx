import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Photo } from "@date-record/core/records/types";

import { PhotoView } from "@/components/photos/PhotoView";
import { Badge } from "@/components/ui/Badge";
import { Press } from "@/components/ui/Press";
import { useJournalState, useRecord } from "@/hooks/useJournal";
import { selectCover } from "@/store/view/album";
import { selectPhotosOf } from "@/store/view/memories";
import { radius, space } from "@/theme/tokens";
import { formatDate } from "@/utils/format";

type Props = { photo: Photo; height: number; onChoose: (photoId: string) => void };

export const CoverChoice = memo(function CoverChoice({
  photo,
  height,
  onChoose,
}: Props): ReactElement {
  const { id, memoryId } = photo;
  const memory = useRecord("memory", memoryId);
  const place = useRecord("place", memory?.placeId);
  const isCover = useJournalState((state) => selectCover(state)?.id === id);
  const number = useJournalState((state) => selectPhotosOf(state, memoryId).indexOf(photo) + 1);
  const label = [place?.name, memory && formatDate(memory.visitDate), `photo ${number}`];

  return (
    <Press
      role="radio"
      aria-checked={isCover}
      aria-label={label.filter(Boolean).join(", ")}
      onPress={() => onChoose(id)}
      style={[styles.cell, { height }]}
    >
      <PhotoView photoId={id} size="thumb" style={styles.photo} />
      {isCover && <Badge icon="check" label="Cover" tone="success" style={styles.badge} />}
    </Press>
  );
});

const styles = StyleSheet.create({
  cell: { width: "33.33%", padding: space.xs },
  photo: { flex: 1, borderRadius: radius.photo },
  badge: { position: "absolute", left: space.sm, bottom: space.sm },
});
