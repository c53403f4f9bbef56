import { router } from "expo-router";
import { memo, startTransition, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { NoteList } from "@/components/notes/NoteList";
import { Chips } from "@/components/ui/Chips";
import { FloatingPlus } from "@/components/ui/FloatingPlus";
import { Screen } from "@/components/ui/Screen";
import type { NoteSide } from "@/hooks/useNoteRows";
import { space } from "@/theme/tokens";

const SIDES = [
  { value: "forMe", label: "For me" },
  { value: "mine", label: "Hidden by me" },
] as const;

export default memo(function NotesRoute(): ReactElement {
  const [side, setSide] = useState<NoteSide>("forMe");

  function hide(): void {
    // So that the new note, or its draft, is in view on return. The form is drawn first.
    startTransition(() => setSide("mine"));
    router.navigate("/note/new");
  }

  return (
    <Screen
      title="Notes"
      scroll={false}
      floating={<FloatingPlus label="Hide a note" onPress={hide} />}
    >
      <View style={styles.sides}>
        <Chips stretch label="Which notes" options={SIDES} value={side} onChange={setSide} />
      </View>
      <NoteList side={side} onHide={hide} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  sides: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
