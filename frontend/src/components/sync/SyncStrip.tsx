import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Txt } from "@/components/ui/Txt";
import { useJournal, useJournalState } from "@/hooks/useJournal";
import { selectUnsentCount } from "@/store/view/queue";
import { colors, radius, space } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

const TROUBLE = {
  offline: "You're offline. ",
  serverError: "The server isn't answering. ",
  online: "",
};

/** A save that goes straight out must not make the screen jump. */
const PATIENCE_MS = 3000;

function useHasLasted(condition: boolean): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasLasted(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition]);
  return condition && hasLasted;
}

export function SyncStrip(): ReactElement | null {
  const journal = useJournal();
  const link = useJournalState((state) => state.link);
  const unsent = useJournalState(selectUnsentCount);
  const isSlow = useHasLasted(unsent > 0);
  const isOnline = link === "online";
  if (isOnline && !isSlow) return null;

  const waiting =
    unsent === 1 ? "1 change waits to be sent." : `${formatCount(unsent)} changes wait to be sent.`;
  return (
    <View role="status" style={styles.strip}>
      <Icon name={isOnline ? "clock" : "cloudOff"} size={18} color={colors.text.gold} />
      <Txt variant="small" tone="secondary" style={styles.text}>
        {TROUBLE[link] + (unsent > 0 ? waiting : "You can keep writing.")}
      </Txt>
      {!isOnline && (
        <IconButton
          icon="refresh"
          label="Reconnect"
          color={colors.text.secondary}
          onPress={journal.wake}
        />
      )}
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
  text: { flex: 1, paddingVertical: space.sm },
});
