import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { PHOTO_LIMITS } from "@date-record/core/limits";

import { Banner } from "@/components/ui/Banner";
import { Icon } from "@/components/ui/Icon";
import { Press } from "@/components/ui/Press";
import { Txt } from "@/components/ui/Txt";
import type { PhotoPicking } from "@/hooks/usePhotoPicking";
import type { PhotoFacts } from "@/store/state/work";
import { colors, radius, size, space } from "@/theme/tokens";

import { PhotoGrid, TILE_TEXT_SCALE } from "./PhotoGrid";
import { PhotoView } from "./PhotoView";
import { UploadBadge } from "./UploadBadge";

type Props = {
  photoIds: string[];
  picking: PhotoPicking;
  onAdd: (photos: PhotoFacts[]) => void;
  onRemove: (photoId: string) => void;
};

/** A memory's photos in order, each removable, with a tile that adds more. */
export function PhotoChooser({ photoIds, picking, onAdd, onRemove }: Props): ReactElement {
  const room = PHOTO_LIMITS.perMemory - photoIds.length;

  async function add(): Promise<void> {
    const photos = await picking.pick(room);
    if (photos.length > 0) onAdd(photos);
  }

  const addTile = room > 0 && (
    <Press
      aria-label="Add photos"
      aria-busy={picking.isBusy}
      disabled={picking.isBusy}
      onPress={() => void add()}
      style={[styles.add, photoIds.length === 0 ? styles.first : styles.tile]}
    >
      {picking.isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent.icon} />
      ) : (
        <Icon name="photo" size={28} color={colors.accent.icon} />
      )}
      <Txt
        variant="label"
        centered
        maxFontSizeMultiplier={photoIds.length > 0 ? TILE_TEXT_SCALE : undefined}
      >
        Add photos
      </Txt>
    </Press>
  );

  return (
    <View style={styles.chooser}>
      {picking.problem && <Banner message={picking.problem} />}
      {photoIds.length === 0 ? (
        addTile
      ) : (
        <PhotoGrid>
          {photoIds.map((id, index) => (
            <View key={id} style={styles.tile}>
              <PhotoView
                photoId={id}
                size="thumb"
                label={`Photo ${index + 1}`}
                style={styles.tile}
              />
              <UploadBadge photoId={id} style={styles.badge} />
              <Press
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => onRemove(id)}
                style={styles.remove}
              >
                <View style={styles.cross}>
                  <Icon name="close" size={16} />
                </View>
              </Press>
            </View>
          ))}
          {addTile}
        </PhotoGrid>
      )}
      <Txt variant="small" tone="faint">
        {photoIds.length} of {PHOTO_LIMITS.perMemory} photos
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: space.md },
  tile: { flex: 1, borderRadius: radius.photo },
  first: { minHeight: 220, borderRadius: radius.card },
  add: {
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.line.outline,
    backgroundColor: colors.surface.card,
  },
  badge: { position: "absolute", left: space.xs, bottom: space.xs },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    width: size.target,
    height: size.target,
    alignItems: "flex-end",
    padding: space.xs,
  },
  cross: {
    padding: space.xs + 2,
    borderRadius: radius.pill,
    backgroundColor: colors.surface.scrim,
  },
});
