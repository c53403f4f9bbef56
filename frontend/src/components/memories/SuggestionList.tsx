import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PlaceSuggestion } from "@date-record/core/api/replies";
import { NEARBY_RADIUS_M } from "@date-record/core/places/ranking";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { useHasLargeText } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import { Loading } from "@/components/ui/Loading";
import { Txt } from "@/components/ui/Txt";
import { usePlaceSuggestions } from "@/hooks/usePlaceSuggestions";
import type { SearchOrigin } from "@/hooks/useSearchOrigin";
import { space } from "@/theme/tokens";
import { CATEGORY_LABELS } from "@/utils/categories";
import { formatDistance, formatPosition } from "@/utils/format";

import { CategoryDisc } from "./CategoryDisc";

type Props = { typed: string; origin: SearchOrigin; onChoose: (place: PlaceSuggestion) => void };

function detailOf(place: PlaceSuggestion, listed: PlaceSuggestion[]): string {
  const { id, name, category, region, distanceM } = place;
  const kind = CATEGORY_LABELS[category];
  if (id) return `${kind} · In your journal`;
  const hasNamesake = listed.some(
    (other) => other !== place && other.name === name && other.region === region,
  );
  // With nothing to measure from, coordinates are all that tells two Neustadts in Germany apart.
  const position = distanceM === null && (!region || hasNamesake) && formatPosition(place, 1);
  return [kind, region, position].filter(Boolean).join(" · ");
}

export function SuggestionList({ typed, origin, onChoose }: Props): ReactElement | null {
  const { places, query, isLoading, problem, retry } = usePlaceSuggestions(typed, origin.position);
  const hasLargeText = useHasLargeText();
  if (!query && !origin.position) return null;

  const near = origin.source === "photo" ? "Near your photo" : "Near you now";
  const title = query ? "Search results" : near;
  const nothing = query
    ? `Nothing found for “${query}”. Try another spelling, or name the place yourself.`
    : `No known places within ${formatDistance(NEARBY_RADIUS_M)}. Search by name, or name the place yourself.`;

  return (
    <>
      {problem && (
        <Banner
          kind="info"
          icon="cloudOff"
          message={problem}
          action={{ label: "Try again", onPress: retry }}
        />
      )}
      <Card style={styles.card}>
        <Txt variant="eyebrow" tone="secondary" heading={3}>
          {title}
        </Txt>
        <View role="group" aria-label={title}>
          {places.map((place) => {
            const detail = detailOf(place, places);
            const distance = place.distanceM !== null && formatDistance(place.distanceM);
            return (
              <ListRow
                key={place.id ?? `${place.name} ${place.lat} ${place.lon}`}
                leading={<CategoryDisc category={place.category} />}
                title={place.name}
                detail={distance && hasLargeText ? `${distance} · ${detail}` : detail}
                trailing={
                  distance && !hasLargeText ? (
                    <Txt variant="label" tone="secondary">
                      {distance}
                    </Txt>
                  ) : undefined
                }
                onPress={() => onChoose(place)}
              />
            );
          })}
        </View>
        {isLoading && <Loading label="Looking for places…" />}
        {!isLoading && places.length === 0 && <Txt tone="secondary">{nothing}</Txt>}
      </Card>
      {places.some((place) => !place.id) && (
        <Txt variant="caption" tone="faint" centered>
          Places © OpenStreetMap contributors and GeoNames
        </Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingBottom: space.md } });
