import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PersonDot } from "@/components/ui/PersonDot";
import { Stars } from "@/components/ui/Stars";
import { Txt } from "@/components/ui/Txt";
import { space, type Person } from "@/theme/tokens";

type Props = { who: Person; name?: string | null; label: string; stars: number | null };

export const RatingSide = memo(function RatingSide({
  who,
  name,
  label,
  stars,
}: Props): ReactElement {
  return (
    <View style={styles.side}>
      <PersonDot who={who} name={name ?? label} />
      <Txt variant="label" centered maxFontSizeMultiplier={1.6} style={styles.name}>
        {label}
      </Txt>
      {stars === null ? (
        <Txt variant="caption" tone="secondary" centered>
          not rated yet
        </Txt>
      ) : (
        <Stars label={label} value={stars} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  side: { flex: 1, alignItems: "center", gap: space.xs },
  // Grows, so that both sides' stars stay level when one name takes two lines.
  name: { flexGrow: 1, maxWidth: "100%" },
});
