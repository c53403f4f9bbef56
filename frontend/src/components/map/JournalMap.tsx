import { router } from "expo-router";
import { memo, useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { FloatingPlus } from "@/components/ui/FloatingPlus";
import { IconButton } from "@/components/ui/IconButton";
import { useCoveredFoot } from "@/components/ui/layout";
import { Screen } from "@/components/ui/Screen";
import { useJournalState } from "@/hooks/useJournal";
import { useMapPins } from "@/hooks/useMapPins";
import type { Pin } from "@/store/view/map";
import { selectHasLoaded } from "@/store/view/people";
import { colors } from "@/theme/tokens";

import { EmptyMap } from "./EmptyMap";
import { MapLegend } from "./MapLegend";
import { PlaceMap } from "./PlaceMap";

type Props = { onOpen: (pins: Pin[]) => void };

export const JournalMap = memo(function JournalMap({ onOpen }: Props): ReactElement {
  const { pins, focus, showAll, keepView } = useMapPins();
  // The first pull comes in pages, and the map would jump with each.
  const isLoading = useJournalState((state) => !selectHasLoaded(state) && state.link === "online");
  const hasMap = pins.length > 0 && !isLoading;
  const foot = useCoveredFoot();
  const mapStyle = useMemo(() => [styles.map, { marginBottom: foot }], [foot]);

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
            onOpen={onOpen}
            onPan={keepView}
            onZoom={keepView}
            style={mapStyle}
          />
        </>
      ) : (
        <EmptyMap />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  map: { flex: 1, borderTopWidth: 1, borderTopColor: colors.line.hairline },
});
