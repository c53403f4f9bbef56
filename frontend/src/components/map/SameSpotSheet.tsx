import type { ReactElement } from "react";

import { FirstFew } from "@/components/ui/FirstFew";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import type { Pin } from "@/store/view/map";

import { PinDisc } from "./PinDisc";
import { lookOf } from "./pinLooks";

type Props = { pins: readonly Pin[]; onChoose: (pin: Pin) => void; onClose: () => void };

export function SameSpotSheet({ pins, onChoose, onClose }: Props): ReactElement {
  return (
    <Sheet title="At this spot" closeLabel="Close" onClose={onClose}>
      <FirstFew items={pins} count={8}>
        {(pin) => (
          <ListRow
            key={pin.id}
            leading={<PinDisc kind={pin.kind} size={40} />}
            title={pin.name}
            detail={lookOf(pin.kind).label}
            onPress={() => onChoose(pin)}
          />
        )}
      </FirstFew>
    </Sheet>
  );
}
