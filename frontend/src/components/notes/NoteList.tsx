import { router } from "expo-router";
import { memo, useCallback, useMemo, type ReactElement } from "react";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { useListClearance } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import { Loading } from "@/components/ui/Loading";
import { Txt } from "@/components/ui/Txt";
import { useJournalState } from "@/hooks/useJournal";
import { useNoteRows, type NoteRow, type NoteSide } from "@/hooks/useNoteRows";
import { selectHasLoaded, selectPartnerName } from "@/store/view/people";
import { colors, space } from "@/theme/tokens";

import { NoteCard } from "./NoteCard";
import { SealedEnvelope } from "./SealedEnvelope";

type Props = { side: NoteSide; onHide: () => void };

const ROWS_IN_VIEW = 6;

const keyOf = (row: NoteRow): string => row.key;
const show = (id: string) => (): void => router.navigate(`/note/${id}`);

function rowOf(row: NoteRow, side: NoteSide): ReactElement {
  switch (row.kind) {
    case "heading":
      return (
        <Txt variant="eyebrow" tone="secondary" heading={2} style={styles.heading}>
          {row.text}
        </Txt>
      );
    case "sealed":
      return (
        <SealedEnvelope
          placeName={row.note.placeName}
          metres={row.metres}
          onPress={show(row.key)}
        />
      );
    case "readable":
      return <NoteCard note={row.note} isMine={side === "mine"} onPress={show(row.key)} />;
    case "draft": {
      const { title, placeId } = row.draft;
      return (
        <Card style={styles.draft}>
          <ListRow
            icon="edit"
            iconColor={colors.text.gold}
            title={title || "Untitled"}
            detail="Draft · tap to finish it"
            onPress={() =>
              router.navigate({ pathname: "/note/new", params: placeId ? { placeId } : {} })
            }
          />
        </Card>
      );
    }
  }
}

// The list stays mounted behind a note, and must not slow its opening by redrawing every row.
const Row = memo(
  function Row({ row, side }: { row: NoteRow; side: NoteSide }): ReactElement {
    return <View style={styles.row}>{rowOf(row, side)}</View>;
  },
  (before, after) => shallowEqual(before.row, after.row),
);

export function NoteList({ side, onHide }: Props): ReactElement {
  const rows = useNoteRows(side);
  const partner = useJournalState(selectPartnerName);
  const hasLoaded = useJournalState(selectHasLoaded);
  const paddingBottom = useListClearance();
  // Steady props, or the list would redraw each time its tab is opened or left.
  const clear = useMemo(() => ({ paddingBottom }), [paddingBottom]);
  const renderRow = useCallback(
    ({ item }: { item: NoteRow }) => <Row row={item} side={side} />,
    [side],
  );

  if (rows.length === 0) {
    const empty =
      side === "mine"
        ? {
            title: "Leave a little treasure",
            message: `Hide a few words at a place. They open only when ${partner} is standing there.`,
          }
        : {
            title: "Nothing to find yet",
            message: `When ${partner} hides a note, its sealed envelope waits here.`,
          };
    return (
      <ScrollView contentContainerStyle={[styles.empty, clear]}>
        {hasLoaded ? (
          <EmptyState icon="envelope" {...empty} action={{ label: "Write one", onPress: onHide }} />
        ) : (
          <Loading label="Fetching your notes…" />
        )}
      </ScrollView>
    );
  }
  // Not a recycling list: once sorted by distance, its rows would be read out in the old order.
  return (
    <FlatList
      key={side}
      data={rows}
      initialNumToRender={ROWS_IN_VIEW}
      windowSize={5}
      keyExtractor={keyOf}
      contentContainerStyle={clear}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  heading: { paddingTop: space.sm },
  draft: { paddingVertical: space.sm },
  empty: { flexGrow: 1 },
});
