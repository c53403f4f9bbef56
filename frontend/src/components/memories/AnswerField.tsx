import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TEXT_LIMITS } from "@date-record/core/limits";

import { TextField } from "@/components/ui/TextField";

type Props = { question: string; value: string; onChange: (answer: string) => void };

export function AnswerField({ question, value, onChange }: Props): ReactElement {
  return (
    <TextField
      multiline
      asks
      label={question}
      placeholder="Your answer, if you like"
      value={value}
      onChangeText={onChange}
      limit={TEXT_LIMITS.answer}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { minHeight: 84 } });
