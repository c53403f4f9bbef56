import { useState, type ReactElement } from "react";
import { Keyboard, View } from "react-native";

import { PlaceChoiceSheet } from "@/components/notes/PlaceChoiceSheet";
import { FieldFrame, fieldStyles } from "@/components/ui/FieldFrame";
import { IconButton } from "@/components/ui/IconButton";
import { PickerButton } from "@/components/ui/PickerButton";
import { useRecord } from "@/hooks/useJournal";

type Props = { placeId: string | null; onChange: (placeId: string | null) => void };

export function PlaceField({ placeId, onChange }: Props): ReactElement {
  const place = useRecord("place", placeId);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <FieldFrame label="Place (optional)">
      <View style={fieldStyles.row}>
        <PickerButton
          label="Place"
          shown={place?.name ?? "Choose one of your places"}
          isEmpty={!place}
          icon={place?.category ?? "pin"}
          onPress={() => {
            Keyboard.dismiss();
            setIsChoosing(true);
          }}
        />
        {place && (
          <IconButton icon="close" label="Clear the place" onPress={() => onChange(null)} />
        )}
      </View>
      {isChoosing && (
        <PlaceChoiceSheet
          here={null}
          whenNone="No places yet. Record a memory to save one."
          onClose={() => setIsChoosing(false)}
          onChoose={(id) => {
            setIsChoosing(false);
            onChange(id);
          }}
        />
      )}
    </FieldFrame>
  );
}
