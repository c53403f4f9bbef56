import { useState, type ReactElement } from "react";
import { ActivityIndicator, Keyboard } from "react-native";

import { distanceM } from "@date-record/core/geo";
import { isPinOff } from "@date-record/core/notes/finder";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Chips } from "@/components/ui/Chips";
import { ListRow } from "@/components/ui/ListRow";
import { useRecord } from "@/hooks/useJournal";
import type { Whereabouts } from "@/hooks/useWhereabouts";
import { categoryColors, colors } from "@/theme/tokens";
import { formatDistance } from "@/utils/format";

import { PlaceChoiceSheet } from "./PlaceChoiceSheet";
import { TroubleNotice } from "./TroubleNotice";
import { locationTrouble } from "./troubles";

type Props = {
  /** Null for the current position. */
  placeId: string | null;
  onChange: (placeId: string | null) => void;
  whereabouts: Whereabouts;
  error?: string;
};

const SPOTS = [
  { value: "here", label: "Right here" },
  { value: "place", label: "A saved place" },
] as const;

/** Where a note is to be hidden. */
export function SpotCard({ placeId, onChange, whereabouts, error }: Props): ReactElement {
  const place = useRecord("place", placeId);
  const [isChoosing, setIsChoosing] = useState(false);
  const { fix } = whereabouts;
  const gap = place && fix && formatDistance(distanceM(fix, place));

  function choose(): void {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  return (
    <Card eyebrow="Where">
      <Chips
        stretch
        label="Where to hide it"
        options={SPOTS}
        value={placeId ? "place" : "here"}
        onChange={(spot) => (spot === "here" ? onChange(null) : choose())}
      />
      {placeId ? (
        <ListRow
          icon={place?.category ?? "warning"}
          iconColor={place && categoryColors[place.category]}
          title={place?.name ?? "That place was deleted"}
          detail={gap ? `${gap} from here` : "Tap to choose another"}
          onPress={choose}
        />
      ) : (
        <CurrentPosition whereabouts={whereabouts} />
      )}
      {place && fix && isPinOff(fix, place) && (
        <Banner
          kind="info"
          message="There right now? Then its pin is a little off, and your own position is the surer spot."
          action={{ label: "Use my position", onPress: () => onChange(null) }}
        />
      )}
      {error && !(placeId ? place : fix) ? <Banner message={error} /> : null}
      {isChoosing && (
        <PlaceChoiceSheet
          here={fix}
          onClose={() => setIsChoosing(false)}
          onChoose={(id) => {
            setIsChoosing(false);
            onChange(id);
          }}
        />
      )}
    </Card>
  );
}

function CurrentPosition({ whereabouts }: Pick<Props, "whereabouts">): ReactElement {
  const trouble = locationTrouble(whereabouts);
  if (trouble) return <TroubleNotice trouble={trouble} />;
  return whereabouts.fix ? (
    <ListRow
      icon="locate"
      iconColor={colors.green}
      title="Where you're standing"
      detail={`Accurate to ${formatDistance(Math.max(1, whereabouts.fix.accuracy))}`}
    />
  ) : (
    <ListRow
      leading={<ActivityIndicator aria-hidden color={colors.accent.icon} />}
      title="Finding where you are…"
      detail="You can start writing."
    />
  );
}
