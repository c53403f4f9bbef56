import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT_LIMITS } from "@date-record/core/limits";
import { CATEGORIES, type Category } from "@date-record/core/records/fields";

import { Chips } from "@/components/ui/Chips";
import { TextField } from "@/components/ui/TextField";
import { Txt } from "@/components/ui/Txt";
import { space } from "@/theme/tokens";
import { CATEGORY_LABELS } from "@/utils/categories";

type Props = {
  name: string;
  category: Category;
  nameError?: string | null;
  onName: (name: string) => void;
  onCategory: (category: Category) => void;
  /** Goes between the name and the category. */
  children?: ReactNode;
};

const OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value], icon: value }));

export function PlaceFields({
  name,
  category,
  nameError,
  onName,
  onCategory,
  children,
}: Props): ReactElement {
  return (
    <>
      <TextField
        label="Place name"
        placeholder="Our bench by the river"
        value={name}
        onChangeText={onName}
        limit={TEXT_LIMITS.placeName}
        error={nameError}
      />
      {children}
      <View style={styles.field}>
        <Txt variant="label" tone="secondary">
          Category
        </Txt>
        <Chips label="Category" options={OPTIONS} value={category} onChange={onCategory} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
