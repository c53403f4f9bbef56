import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { PhotoView } from "@/components/photos/PhotoView";
import { radius } from "@/theme/tokens";

type Props = { photoId: string };

/** Shown whole, in its own proportions, which a note's record doesn't carry. */
export function LetterPhoto({ photoId }: Props): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <PhotoView
      photoId={photoId}
      size="full"
      label="The note's photo"
      onSize={({ width, height }) => width > 0 && height > 0 && setAspectRatio(width / height)}
      style={[styles.photo, { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({ photo: { width: "100%", borderRadius: radius.photo } });
