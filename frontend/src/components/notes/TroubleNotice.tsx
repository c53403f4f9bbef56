import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Txt } from "@/components/ui/Txt";
import { speak } from "@/services/screenReader";
import { colors, space } from "@/theme/tokens";

import type { Trouble } from "./troubles";

type Props = {
  trouble: Trouble;
  /** Its button is the screen's main one. */
  leading?: boolean;
};

export function TroubleNotice({ trouble, leading }: Props): ReactElement {
  const { icon, title, message, detail, action } = trouble;

  useEffect(() => speak(`${title}. ${message}`), [title, message]);

  return (
    <View style={styles.notice}>
      <View style={styles.row}>
        <Icon name={icon} size={22} color={colors.text.gold} />
        <View style={styles.text}>
          <Txt variant="strong" heading={2}>
            {title}
          </Txt>
          <Txt variant="small" tone="secondary">
            {message}
          </Txt>
          {detail ? <Badge tone="gold" label={detail} style={styles.detail} /> : null}
        </View>
      </View>
      {action && <Button kind={leading ? "primary" : "secondary"} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.lg },
  row: { flexDirection: "row", gap: space.md },
  text: { flex: 1, gap: space.xs },
  detail: { marginTop: space.xs },
});
