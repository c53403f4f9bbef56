import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";

import type { Position } from "@date-record/core/geo";
import { nearestFirst } from "@date-record/core/notes/finder";
import { MAX_SEARCH_RESULTS, rankByName } from "@date-record/core/places/ranking";

import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { Txt } from "@/components/ui/Txt";
import { useJournalState } from "@/hooks/useJournal";
import { selectTable } from "@/store/view/tables";
import { categoryColors } from "@/theme/tokens";
import { formatDistance } from "@/utils/format";

type Props = {
  here: Position | null;
  /** What to say while the couple has no places. */
  whenNone?: string;
  onChoose: (placeId: string) => void;
  onClose: () => void;
};

/** The rest are drawn while the sheet starts to slide in. */
const FIRST_ROWS = 3;

export function PlaceChoiceSheet({
  here,
  whenNone = "No places yet. Record a memory to save one, or hide this note right here.",
  onChoose,
  onClose,
}: Props): ReactElement {
  const table = useJournalState((state) => selectTable(state, "place"));
  const [query, setQuery] = useState("");
  // Rows must not swap under a finger as the fix wanders.
  const [origin] = useState(here);
  // The form behind redraws this with each fix.
  const matches = useMemo(() => {
    const saved = [...table.values()].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
    return query.trim()
      ? rankByName(query, origin, saved).map((item) => ({ item, metres: item.distanceM }))
      : nearestFirst(saved, origin);
  }, [table, query, origin]);
  const shown = useDeferredValue(MAX_SEARCH_RESULTS, FIRST_ROWS);

  return (
    <Sheet title="Your places" onClose={onClose}>
      {table.size > 0 && (
        <TextField
          label="Search by name"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      )}
      <View>
        {matches.slice(0, shown).map(({ item: { id, name, category }, metres }) => (
          <ListRow
            key={id}
            icon={category}
            iconColor={categoryColors[category]}
            title={name}
            detail={metres === null ? undefined : formatDistance(metres)}
            onPress={() => id && onChoose(id)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Txt tone="secondary" centered>
          {table.size > 0 ? "None of your places has that name." : whenNone}
        </Txt>
      )}
    </Sheet>
  );
}
