import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors } from "@/theme/tokens";

import { fieldStyles } from "./FieldFrame";
import { Icon, type IconName } from "./Icon";
import { Press } from "./Press";
import { Txt } from "./Txt";

type Props = {
  label: string;
  /** The choice, or the prompt while `isEmpty`. */
  shown: string;
  isEmpty: boolean;
  isInvalid?: boolean;
  icon: IconName;
  onPress: () => void;
};

/** Looks like a field, and opens a picker. It fills the row that it is put in. */
export function PickerButton({
  label,
  shown,
  isEmpty,
  isInvalid,
  icon,
  onPress,
}: Props): ReactElement {
  return (
    <Press
      aria-label={`${label}: ${shown}`}
      onPress={onPress}
      style={[fieldStyles.box, fieldStyles.row, styles.grow, isInvalid && fieldStyles.invalid]}
    >
      <Txt tone={isEmpty ? "faint" : "main"} style={styles.grow}>
        {shown}
      </Txt>
      <Icon name={icon} size={20} color={colors.text.secondary} />
    </Press>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
