import { Image } from "expo-image";
import { use, useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { PhotoSize } from "@/api/routes";
import { Icon } from "@/components/ui/Icon";
import { Unseen } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { usePhotoUri } from "@/hooks/usePhotoUri";
import { colors, space } from "@/theme/tokens";

import { TILE_TEXT_SCALE } from "./PhotoGrid";

type Props = {
  photoId: string;
  size: PhotoSize;
  /** Left out where the control around the photo has the label. */
  label?: string;
  fit?: "cover" | "contain";
  /** Called with the picture's own size once it has loaded. */
  onSize?: (size: { width: number; height: number }) => void;
  /** Must give the photo its size. */
  style?: StyleProp<ViewStyle>;
};

/** A draft's, queued or synced photo. The app keeps its own copies, so no system cache is used. */
export function PhotoView({
  photoId,
  size,
  label,
  fit = "cover",
  onSize,
  style,
}: Props): ReactElement {
  // Full sizes are fetched anew after each launch, so not for a tab that may stay shut.
  const isWanted = !use(Unseen) || size !== "full";
  const { uri, isUnavailable } = usePhotoUri(isWanted ? photoId : null, size);
  // Most browsers can't draw a HEIC; the server's JPEG replaces it after the upload.
  const [undrawable, setUndrawable] = useState<string | null>(null);
  const hasNoPreview = uri !== null && uri === undrawable;

  return (
    <View style={[styles.frame, fit === "cover" && styles.filled, style]}>
      {isUnavailable || hasNoPreview ? (
        <View style={styles.placeholder}>
          <Icon name={hasNoPreview ? "photo" : "cloudOff"} color={colors.text.faint} />
          <Txt
            variant="caption"
            tone="secondary"
            centered
            numberOfLines={2}
            maxFontSizeMultiplier={TILE_TEXT_SCALE}
          >
            {hasNoPreview ? "No preview yet" : "Not loaded yet"}
          </Txt>
        </View>
      ) : (
        uri && (
          <Image
            source={{ uri }}
            recyclingKey={photoId}
            cachePolicy="none"
            contentFit={fit}
            accessible={Boolean(label)}
            accessibilityLabel={label ?? ""}
            onLoad={({ source }) => onSize?.(source)}
            onError={() => setUndrawable(uri)}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  filled: { backgroundColor: colors.surface.raised },
  placeholder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    padding: space.sm,
  },
});
