import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT_LIMITS } from "@date-record/core/limits";
import { CATEGORIES } from "@date-record/core/records/fields";

import { Chips } from "@/components/ui/Chips";
import { TextField } from "@/components/ui/TextField";
import { Txt } from "@/components/ui/Txt";
import type { NewMemory } from "@/hooks/useNewMemory";
import { space } from "@/theme/tokens";
import { CATEGORY_LABELS } from "@/utils/categories";

import { PinPosition } from "./PinPosition";

type Props = { form: NewMemory };

const OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value], icon: value }));

export function NamedPlaceForm({ form }: Props): ReactElement {
  const { draft, change } = form;
  return (
    <>
      <TextField
        label="Place name"
        placeholder="Our bench by the river"
        value={draft.typedName}
        onChangeText={(typedName) => change({ typedName })}
        limit={TEXT_LIMITS.placeName}
        error={form.stepProblem}
      />
      <View style={styles.field}>
        <Txt variant="label" tone="secondary">
          Category
        </Txt>
        <Chips
          label="Category"
          options={OPTIONS}
          value={draft.typedCategory}
          onChange={(typedCategory) => change({ typedCategory })}
        />
      </View>
      <PinPosition origin={form.origin} photos={draft.photos} />
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
