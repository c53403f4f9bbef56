import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Category } from "@date-record/core/records/fields";

import { Icon } from "@/components/ui/Icon";
import { categoryColors, colors, radius } from "@/theme/tokens";

type Props = { category: Category; size?: number };

/** Decorative: the category's name belongs in the text beside it. */
export const CategoryDisc = memo(function CategoryDisc({
  category,
  size = 40,
}: Props): ReactElement {
  const disc = { width: size, height: size, backgroundColor: categoryColors[category] };
  return (
    <View style={[styles.disc, disc]}>
      <Icon name={category} size={size * 0.55} color={colors.text.onBright} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
