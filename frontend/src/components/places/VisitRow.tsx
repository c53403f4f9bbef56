import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Memory } from "@date-record/core/records/types";

import { MemoryBadge } from "@/components/memories/MemoryBadge";
import { PhotoView } from "@/components/photos/PhotoView";
import { Icon } from "@/components/ui/Icon";
import { Press } from "@/components/ui/Press";
import { Txt } from "@/components/ui/Txt";
import { useJournalState } from "@/hooks/useJournal";
import { useMemoryParts } from "@/hooks/useMemoryParts";
import { selectPartnerName } from "@/store/view/people";
import { colors, radius, size, space } from "@/theme/tokens";
import { formatDate } from "@/utils/format";

type Props = { memory: Memory };

export function VisitRow({ memory }: Props): ReactElement {
  const { photos, isMine } = useMemoryParts(memory);
  const partnerName = useJournalState(selectPartnerName);
  return (
    <Press role="link" onPress={() => router.push(`/memory/${memory.id}`)} style={styles.visit}>
      {photos[0] ? (
        <PhotoView photoId={photos[0].id} size="thumb" style={styles.thumb} />
      ) : (
        <View style={[styles.thumb, styles.blank]}>
          <Icon name="heart" size={20} color={colors.text.faint} />
        </View>
      )}
      <View style={styles.words}>
        <Txt variant="strong">{formatDate(memory.visitDate)}</Txt>
        <Txt variant="small" tone="secondary" numberOfLines={1}>
          {memory.text.trim() || `By ${isMine ? "you" : partnerName}`}
        </Txt>
        <MemoryBadge memoryId={memory.id} style={styles.badge} />
      </View>
      <Icon name="chevronRight" size={18} color={colors.text.faint} />
    </Press>
  );
}

const styles = StyleSheet.create({
  visit: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: 6 },
  thumb: { width: size.button, height: size.button, borderRadius: radius.photo },
  blank: { alignItems: "center", justifyContent: "center", backgroundColor: colors.surface.raised },
  words: { flex: 1 },
  badge: { marginTop: space.xs },
});
