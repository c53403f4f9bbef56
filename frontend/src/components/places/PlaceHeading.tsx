import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Place } from "@date-record/core/records/types";

import { CategoryDisc } from "@/components/memories/CategoryDisc";
import { Badge } from "@/components/ui/Badge";
import { IconButton } from "@/components/ui/IconButton";
import { useHasLargeText } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { useJournalState } from "@/hooks/useJournal";
import { selectIsPlacePending } from "@/store/view/ratings";
import { space } from "@/theme/tokens";
import { CATEGORY_LABELS } from "@/utils/categories";
import { formatCount } from "@/utils/format";

type Props = { place: Place; visits: number };

function visitCount(visits: number): string {
  if (visits === 0) return "No visits yet";
  return visits === 1 ? "1 visit" : `${formatCount(visits)} visits`;
}

export function PlaceHeading({ place: { id, name, category }, visits }: Props): ReactElement {
  const isPending = useJournalState((state) => selectIsPlacePending(state, id));
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.heading}>
      {!hasLargeText && <CategoryDisc category={category} size={48} />}
      <View style={styles.words}>
        <Txt variant="cardTitle" heading={2}>
          {name}
        </Txt>
        <View style={styles.facts}>
          <Txt variant="small" tone="secondary">
            {CATEGORY_LABELS[category]} · {visitCount(visits)}
          </Txt>
          {isPending && <Badge label="Pending" icon="clock" tone="gold" />}
        </View>
      </View>
      <IconButton
        disc
        icon="edit"
        label="Edit place"
        onPress={() => router.push(`/place/${id}/edit`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
  words: { flex: 1 },
  // As tall as the badge, so the stars below don't move under a finger when it comes and goes.
  facts: {
    minHeight: 26,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
});
