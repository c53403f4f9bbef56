import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Position } from "@date-record/core/geo";

import { PinDropper } from "@/components/map/PinDropper";
import { Button } from "@/components/ui/Button";
import { Txt } from "@/components/ui/Txt";
import { useSpace } from "@/hooks/useJournal";
import type { NewMemory } from "@/hooks/useNewMemory";
import { selectLastVisited } from "@/store/view/map";
import { space } from "@/theme/tokens";
import { formatPosition } from "@/utils/format";

import { OriginNotice } from "./OriginNotice";

type Props = { form: NewMemory };

/** Where a place named by hand will be pinned. */
export function PinPosition({ form: { draft, origin, pin, change } }: Props): ReactElement {
  const journal = useSpace();
  const [start, setStart] = useState<Position[]>(() => {
    const near = pin ?? selectLastVisited(journal.state());
    return near ? [near] : [];
  });
  // A position that arrives late moves the pin only if the user hasn't.
  if (!draft.droppedPin && pin && pin !== start[0]) setStart([pin]);

  const isAtPhoto = origin.source === "photo";
  const home = isAtPhoto ? "Where your photo was taken" : "Where you are now";

  function putBack(): void {
    change({ droppedPin: null });
    if (origin.position) setStart([origin.position]);
    else origin.locate();
  }

  return (
    <View style={styles.field}>
      <Txt variant="label" tone="secondary">
        Move the map to place the pin
      </Txt>
      <PinDropper
        kind={draft.typedCategory}
        start={start}
        isStartClose={pin !== null}
        onDrop={(droppedPin) => change({ droppedPin })}
      />
      <Txt variant="small" tone="secondary" aria-live="polite">
        {pin
          ? `${draft.droppedPin ? "Your pin" : home} · ${formatPosition(pin)}`
          : "No pin yet. Drag or tap the map."}
      </Txt>
      {!draft.droppedPin && <OriginNotice origin={origin} photos={draft.photos} />}
      {draft.droppedPin && origin.source !== "unavailable" && (
        <Button
          kind="link"
          icon="locate"
          label={isAtPhoto ? "Use the photo's location" : "Use my location"}
          onPress={putBack}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
