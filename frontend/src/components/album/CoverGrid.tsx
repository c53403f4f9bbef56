import { memo, useCallback, type ReactElement } from "react";
import { FlatList } from "react-native";

import type { Photo } from "@date-record/core/records/types";

import { useColumnWidth, useListClearance } from "@/components/ui/layout";
import { space } from "@/theme/tokens";

import { CoverChoice } from "./CoverChoice";

type Props = { photos: readonly Photo[]; onChoose: (photoId: string) => void };

const COLUMNS = 3;
const MARGIN = space.gutter - space.xs;
/** The rows below follow in the next frames, before their photos could have loaded. */
const FIRST_ROWS = 2;

/** Its rows' height is known, so it opens on any number of photos without measuring one. */
export const CoverGrid = memo(function CoverGrid({ photos, onChoose }: Props): ReactElement {
  const paddingBottom = useListClearance();
  const length = (useColumnWidth() - 2 * MARGIN) / COLUMNS;
  const renderChoice = useCallback(
    ({ item }: { item: Photo }) => <CoverChoice photo={item} height={length} onChoose={onChoose} />,
    [length, onChoose],
  );
  return (
    <FlatList
      role="radiogroup"
      aria-label="Photos"
      data={photos}
      numColumns={COLUMNS}
      initialNumToRender={FIRST_ROWS}
      updateCellsBatchingPeriod={0}
      windowSize={5}
      getItemLayout={(_, index) => ({ index, length, offset: index * length })}
      renderItem={renderChoice}
      contentContainerStyle={{ paddingHorizontal: MARGIN, paddingBottom }}
    />
  );
});
