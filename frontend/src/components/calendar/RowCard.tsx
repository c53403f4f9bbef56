import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { useHasLargeText } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import { space } from "@/theme/tokens";

import { PendingBadge } from "./PendingBadge";

type Props = Omit<ComponentProps<typeof ListRow>, "trailing"> & { recordId: string };

/** One entry or special day in a list. */
export function RowCard({ recordId, onPress, ...row }: Props): ReactElement {
  const isBadgeBelow = useHasLargeText();
  const badge = (
    <PendingBadge recordId={recordId} style={isBadgeBelow ? styles.below : styles.beside} />
  );
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow {...row} trailing={isBadgeBelow ? null : badge} />
      {isBadgeBelow && badge}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs, paddingHorizontal: space.lg, marginBottom: space.sm },
  beside: { alignSelf: "center" },
  below: { marginBottom: space.md },
});
