import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { colors, space } from "@/theme/tokens";

export function SpecialDaysLink(): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow
        icon="gift"
        iconColor={colors.gold}
        title="Special days"
        detail="Anniversaries, birthdays and more"
        onPress={() => router.push("/special-days")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
