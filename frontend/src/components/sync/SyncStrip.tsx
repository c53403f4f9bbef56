import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Txt } from "@/components/ui/Txt";
import { useJournal, useJournalState } from "@/hooks/useJournal";
import { selectUnsentCount } from "@/store/view/queue";
import { colors, radius, space } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

const TROUBLE = { offline: "You're offline.", serverError: "The server isn't answering." };

/** Shown only in trouble: a save that goes straight out would make the screen jump for nothing. */
export function SyncStrip(): ReactElement | null {
  const journal = useJournal();
  const link = useJournalState((state) => state.link);
  const unsent = useJournalState(selectUnsentCount);
  if (link === "online") return null;

  const waiting =
    unsent === 1 ? "1 change waits to be sent." : `${formatCount(unsent)} changes wait to be sent.`;
  return (
    <View role="status" style={styles.strip}>
      <Icon name="cloudOff" size={18} color={colors.text.gold} />
      <Txt variant="small" tone="secondary" style={styles.text}>
        {TROUBLE[link]} {unsent > 0 ? waiting : "You can keep writing."}
      </Txt>
      <IconButton
        icon="refresh"
        label="Reconnect"
        color={colors.text.secondary}
        onPress={journal.wake}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.photo,
    borderWidth: 1,
    borderColor: colors.line.hairline,
    backgroundColor: colors.surface.card,
  },
  text: { flex: 1, paddingVertical: space.xs },
});
