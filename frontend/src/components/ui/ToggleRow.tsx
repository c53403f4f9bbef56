import type { ReactElement } from "react";
import { Platform, Switch } from "react-native";

import { colors } from "@/theme/tokens";

import { ListRow } from "./ListRow";

type Props = { label: string; detail?: string; value: boolean; onChange: (value: boolean) => void };

// react-native-web has a prop of its own for the thumb when on, which is otherwise teal.
const webThumb = Platform.OS === "web" && { activeThumbColor: colors.text.main };

export function ToggleRow({ label, detail, value, onChange }: Props): ReactElement {
  return (
    <ListRow
      title={label}
      detail={detail}
      trailing={
        <Switch
          {...webThumb}
          aria-label={label}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          thumbColor={colors.text.main}
          trackColor={{ false: colors.line.outline, true: colors.accent.fill }}
        />
      }
    />
  );
}
