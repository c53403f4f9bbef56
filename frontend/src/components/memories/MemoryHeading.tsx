import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Memory } from "@date-record/core/records/types";

import { Icon } from "@/components/ui/Icon";
import { PersonDot } from "@/components/ui/PersonDot";
import { Press } from "@/components/ui/Press";
import { Txt } from "@/components/ui/Txt";
import type { MemoryParts } from "@/hooks/useMemoryParts";
import { size, space } from "@/theme/tokens";
import { CATEGORY_LABELS } from "@/utils/categories";
import { formatDate } from "@/utils/format";

import { CategoryDisc } from "./CategoryDisc";
import { MemoryBadge } from "./MemoryBadge";

type Props = { memory: Memory; parts: MemoryParts; partnerName: string };

export function MemoryHeading({ memory, parts, partnerName }: Props): ReactElement {
  const { place, placeName, isMine } = parts;
  return (
    <View style={styles.heading}>
      <Txt variant="eyebrow" tone="accent">
        {formatDate(memory.visitDate, "full")}
      </Txt>
      <Txt variant="title" heading={2}>
        {placeName}
      </Txt>
      <View style={styles.facts}>
        {place && (
          <Press
            role="link"
            onPress={() => router.push(`/place/${place.id}`)}
            style={[styles.fact, styles.link]}
          >
            <CategoryDisc category={place.category} size={24} />
            <Txt variant="small" tone="secondary">
              {CATEGORY_LABELS[place.category]}
            </Txt>
            <Txt variant="label" style={styles.author}>
              See place
            </Txt>
            <Icon name="chevronRight" size={14} />
          </Press>
        )}
        <View style={styles.fact}>
          <PersonDot who={isMine ? "me" : "partner"} />
          <Txt variant="small" tone="secondary" style={styles.author}>
            Recorded by {isMine ? "you" : partnerName}
          </Txt>
        </View>
        <MemoryBadge memoryId={memory.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm, paddingTop: space.xs },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.lg,
    rowGap: space.sm,
  },
  fact: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: space.sm },
  link: { minHeight: size.target },
  author: { flexShrink: 1 },
});
