import { router, useIsFocused } from "expo-router";
import { memo, useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { PlaceSheet } from "@/components/places/PlaceSheet";
import { FloatingPlus } from "@/components/ui/FloatingPlus";
import { IconButton } from "@/components/ui/IconButton";
import { useCoveredFoot } from "@/components/ui/layout";
import { Screen } from "@/components/ui/Screen";
import { useJournalState } from "@/hooks/useJournal";
import { useMapPins } from "@/hooks/useMapPins";
import { useSteadyCallback } from "@/hooks/useSteadyCallback";
import { isNotePin, type Pin } from "@/store/view/map";
import { selectHasLoaded } from "@/store/view/people";
import { colors } from "@/theme/tokens";

import { EmptyMap } from "./EmptyMap";
import { MapLegend } from "./MapLegend";
import { PlaceMap } from "./PlaceMap";
import { SameSpotSheet } from "./SameSpotSheet";

export const MapScreen = memo(function MapScreen(): ReactElement {
  const { pins, focus, showAll, keepView } = useMapPins();
  // The first pull comes in pages, and the map would jump with each.
  const isLoading = useJournalState((state) => !selectHasLoaded(state) && state.link === "online");
  const hasMap = pins.length > 0 && !isLoading;
  const foot = useCoveredFoot();
  const mapStyle = useMemo(() => [styles.map, { marginBottom: foot }], [foot]);
  const [opened, setOpened] = useState<Pin[]>([]);
  const close = (): void => setOpened([]);

  // Sheets are drawn above every screen, so one must not outlast its own.
  if (!useIsFocused() && opened.length > 0) close();

  const open = useSteadyCallback((chosen: Pin[]) => {
    const [first] = chosen;
    if (first && chosen.length === 1 && isNotePin(first)) router.push(`/note/${first.id}`);
    else setOpened(chosen);
  });

  return (
    <Screen
      title="Map"
      scroll={!hasMap}
      action={hasMap && <IconButton disc icon="frame" label="Show all places" onPress={showAll} />}
      floating={<FloatingPlus label="New memory" onPress={() => router.push("/memory/new")} />}
    >
      {hasMap ? (
        <>
          <MapLegend pins={pins} />
          <PlaceMap
            label="Map of your places"
            pins={pins}
            focus={focus}
            onOpen={open}
            onPan={keepView}
            onZoom={keepView}
            style={mapStyle}
          />
        </>
      ) : (
        <EmptyMap />
      )}
      {opened.length === 1 && <PlaceSheet placeId={opened[0]!.id} onClose={close} />}
      {opened.length > 1 && (
        <SameSpotSheet pins={opened} onChoose={(pin) => open([pin])} onClose={close} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  map: { flex: 1, borderTopWidth: 1, borderTopColor: colors.line.hairline },
});
