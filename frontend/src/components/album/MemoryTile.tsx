import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Memory } from "@date-record/core/records/types";

import { CategoryDisc } from "@/components/memories/CategoryDisc";
import { MemoryBadge } from "@/components/memories/MemoryBadge";
import { PhotoView } from "@/components/photos/PhotoView";
import { Badge } from "@/components/ui/Badge";
import { Press } from "@/components/ui/Press";
import { Txt } from "@/components/ui/Txt";
import { useMemoryParts } from "@/hooks/useMemoryParts";
import { colors, radius, space } from "@/theme/tokens";
import { formatCount, formatDate } from "@/utils/format";

type Props = { memory: Memory };

const LINES_IN_A_SQUARE = 4;

export const MemoryTile = memo(function MemoryTile({ memory }: Props): ReactElement {
  const { place, placeName, photos, questions } = useMemoryParts(memory);
  const words = [memory.text, ...questions.flatMap((q) => [q.mine?.answer, q.theirs?.answer])]
    .map((text) => text?.trim())
    .find(Boolean);
  const lines = Math.max(1, Math.floor(LINES_IN_A_SQUARE / useWindowDimensions().fontScale));

  return (
    <Press role="link" onPress={() => router.push(`/memory/${memory.id}`)} style={styles.tile}>
      <View style={styles.square}>
        {photos[0] ? (
          <PhotoView photoId={photos[0].id} size="thumb" style={styles.photo} />
        ) : (
          <View aria-hidden style={[styles.photo, styles.page, !words && styles.blank]}>
            <CategoryDisc category={place?.category ?? "other"} size={words ? 32 : 64} />
            {words ? (
              <Txt variant="letter" numberOfLines={lines} style={styles.words}>
                {words}
              </Txt>
            ) : null}
          </View>
        )}
        {photos.length > 1 && (
          <View aria-hidden style={styles.count}>
            <Badge icon="photo" label={formatCount(photos.length)} />
          </View>
        )}
      </View>
      <View>
        <Txt variant="label" numberOfLines={1}>
          {placeName}
        </Txt>
        <Txt variant="caption" tone="secondary">
          {formatDate(memory.visitDate, "short")}
        </Txt>
      </View>
      <MemoryBadge memoryId={memory.id} style={styles.state} />
    </Press>
  );
});

const styles = StyleSheet.create({
  tile: { gap: space.sm },
  square: { aspectRatio: 1 },
  photo: { ...StyleSheet.absoluteFill, borderRadius: radius.photo },
  page: {
    justifyContent: "space-between",
    padding: space.md,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.line.hairline,
    backgroundColor: colors.surface.raised,
  },
  blank: { alignItems: "center", justifyContent: "center" },
  words: { fontSize: 15, lineHeight: 21 },
  count: { position: "absolute", left: space.sm, bottom: space.sm },
  state: { position: "absolute", top: space.sm, right: space.sm, maxWidth: "90%" },
});
