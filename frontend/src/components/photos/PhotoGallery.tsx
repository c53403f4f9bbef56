import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Press } from "@/components/ui/Press";
import { radius, space } from "@/theme/tokens";

import { PhotoGrid } from "./PhotoGrid";
import { PhotoView } from "./PhotoView";
import { PhotoViewer } from "./PhotoViewer";
import { UploadBadge } from "./UploadBadge";
import { UploadFailure } from "./UploadFailure";

type Props = { photoIds: string[] };

/** The first photo large and the rest under it. A tap opens the viewer. */
export function PhotoGallery({ photoIds }: Props): ReactElement | null {
  const [opened, setOpened] = useState<number | null>(null);
  const [lead, ...rest] = photoIds.map((id, index) => (
    <View key={id} style={index === 0 ? styles.lead : styles.tile}>
      <Press
        aria-label={`Open photo ${index + 1}`}
        onPress={() => setOpened(index)}
        style={styles.tile}
      >
        <PhotoView photoId={id} size={index === 0 ? "full" : "thumb"} style={styles.photo} />
      </Press>
      {/* Inside the button, its label would keep this from a screen reader. */}
      <UploadBadge photoId={id} style={styles.badge} />
    </View>
  ));
  if (!lead) return null;

  return (
    <View style={styles.gallery}>
      {lead}
      {rest.length > 0 && <PhotoGrid>{rest}</PhotoGrid>}
      {photoIds.map((id, index) => (
        <UploadFailure key={id} photoId={id} name={`Photo ${index + 1}`} />
      ))}
      {opened !== null && (
        <PhotoViewer photoIds={photoIds} startAt={opened} onClose={() => setOpened(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: space.sm },
  lead: { aspectRatio: 4 / 3 },
  tile: { flex: 1 },
  photo: { flex: 1, borderRadius: radius.photo },
  badge: { position: "absolute", left: space.xs, bottom: space.xs, pointerEvents: "none" },
});
