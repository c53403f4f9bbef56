import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TEXT_LIMITS } from "@date-record/core/limits";

import { TextField } from "@/components/ui/TextField";

type Props = { value: string; onChange: (text: string) => void };

export function StoryField({ value, onChange }: Props): ReactElement {
  return (
    <TextField
      multiline
      label="The story"
      placeholder="Anything else you want to remember"
      value={value}
      onChangeText={onChange}
      limit={TEXT_LIMITS.memoryText}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { minHeight: 160 } });
