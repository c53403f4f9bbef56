import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoView } from "@/components/photos/PhotoView";
import { IconButton } from "@/components/ui/IconButton";
import { Txt } from "@/components/ui/Txt";
import { useJournalState } from "@/hooks/useJournal";
import { selectCover } from "@/store/view/album";
import { selectMemories } from "@/store/view/memories";
import { selectRecord } from "@/store/view/tables";
import { colors, radius, space } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

export function AlbumCover(): ReactElement {
  const cover = useJournalState(selectCover);
  const count = useJournalState((state) => selectMemories(state).length);
  const placeName = useJournalState((state) => {
    const memory = selectRecord(state, "memory", cover?.memoryId);
    return selectRecord(state, "place", memory?.placeId)?.name;
  });

  return (
    <View style={[styles.cover, cover && styles.tall]}>
      {cover && (
        <>
          <PhotoView
            photoId={cover.id}
            size="full"
            label={placeName ? `Album cover, from ${placeName}` : "Album cover"}
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient
            colors={[colors.clear, colors.surface.scrim, colors.surface.bar]}
            style={styles.shade}
          />
          <IconButton
            disc
            icon="photo"
            label="Choose the cover"
            onPress={() => router.push("/album-cover")}
            style={styles.choose}
          />
        </>
      )}
      <View style={styles.tally}>
        <Txt variant="hero">{formatCount(count)}</Txt>
        <Txt variant="eyebrow" style={styles.caption}>
          {count === 1 ? "memory" : "memories"} together
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    justifyContent: "flex-end",
    marginVertical: space.sm,
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.surface.card,
  },
  tall: { aspectRatio: 3 / 2 },
  shade: { ...StyleSheet.absoluteFill, top: "45%" },
  choose: { position: "absolute", top: space.md, right: space.md },
  tally: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
  },
  caption: { flexShrink: 1 },
});
