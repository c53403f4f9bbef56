import { useState, type ComponentProps, type ReactElement } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { colors } from "@/theme/tokens";

type Props = Omit<ComponentProps<typeof TextField>, "label">;

export function PasswordField(props: Props): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon="eye"
          label={isRevealed ? "Hide what I type" : "Show what I type"}
          color={isRevealed ? colors.text.accent : colors.text.secondary}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
