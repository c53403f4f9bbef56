import { useRef, useState, type ReactElement } from "react";
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { Txt } from "@/components/ui/Txt";
import { useCloseWhenCovered } from "@/hooks/useCloseWhenCovered";
import { colors, radius, space } from "@/theme/tokens";

import { PhotoView } from "./PhotoView";

type Props = { photoIds: string[]; startAt: number; onClose: () => void };

/** Full screen, one photo a page. Android's back button and Escape both close it. */
export function PhotoViewer({ photoIds, startAt, onClose }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const animated = !useReducedMotion();
  const pager = useRef<FlatList<string>>(null);
  const [page, setPage] = useState(startAt);
  const last = photoIds.length - 1;
  // The author may remove photos while the partner looks at them.
  const index = Math.max(0, Math.min(page, last));
  useCloseWhenCovered(onClose);

  function turnTo(next: number): void {
    setPage(next);
    pager.current?.scrollToOffset({ offset: next * width, animated: false });
  }

  return (
    <Modal
      aria-label="Photos"
      animationType={animated ? "fade" : "none"}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={styles.stage}>
        <FlatList
          ref={pager}
          horizontal
          // Lets a browser's arrow keys turn the pages.
          tabIndex={0}
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photoIds}
          keyExtractor={(id) => id}
          initialScrollIndex={Math.min(startAt, last)}
          // Each page is a decoded photo of several megapixels.
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, at) => ({ index: at, length: width, offset: at * width })}
          onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item, index: at }) => (
            <PhotoView
              photoId={item}
              size="full"
              fit="contain"
              label={`Photo ${at + 1}`}
              style={{ width, height }}
            />
          )}
        />
        <IconButton
          disc
          icon="close"
          label="Close the photos"
          onPress={onClose}
          style={[styles.close, { top: top + space.sm }]}
        />
        {last > 0 && (
          <View style={[styles.pages, { bottom: bottom + space.xl }]}>
            <IconButton
              icon="chevronLeft"
              label="Previous photo"
              disabled={index === 0}
              onPress={() => turnTo(index - 1)}
            />
            <Txt variant="label" aria-live="polite">
              {index + 1} of {photoIds.length}
            </Txt>
            <IconButton
              icon="chevronRight"
              label="Next photo"
              disabled={index === last}
              onPress={() => turnTo(index + 1)}
            />
          </View>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.screen.bottom },
  close: { position: "absolute", left: space.md },
  pages: {
    position: "absolute",
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface.card,
  },
});
