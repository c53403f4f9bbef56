import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { RefreshControl, ScrollView } from "react-native";

import { useListClearance } from "@/components/ui/layout";
import type { AlbumRow } from "@/store/view/album";
import { colors, space } from "@/theme/tokens";

import { AlbumCover } from "./AlbumCover";
import { AlbumRowView } from "./AlbumRowView";
import { EmptyAlbum } from "./EmptyAlbum";

type Props = { rows: AlbumRow[]; isRefreshing: boolean; onRefresh: () => void };

const renderRow = ({ item }: { item: AlbumRow }): ReactElement => <AlbumRowView row={item} />;
const keyOf = (row: AlbumRow): string => row.key;
const kindOf = (row: AlbumRow): string => row.kind;
/** Holding the rows still would push a new memory, and the cover, off the top. */
const FOLLOW_THE_TOP = { disabled: true };

export function AlbumList({ rows, isRefreshing, onRefresh }: Props): ReactElement {
  const paddingBottom = useListClearance();
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.accent.icon}
      colors={[colors.accent.icon]}
      progressBackgroundColor={colors.surface.raised}
    />
  );

  if (rows.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        <EmptyAlbum />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={kindOf}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      ListHeaderComponent={AlbumCover}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: space.gutter, paddingBottom }}
    />
  );
}
