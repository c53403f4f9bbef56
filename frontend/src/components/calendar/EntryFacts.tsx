import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Entry } from "@date-record/core/records/types";

import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useRecord } from "@/hooks/useJournal";
import { categoryColors, colors, space } from "@/theme/tokens";

import { APPOINTMENT_REMINDERS, describeSpan, LEADS } from "./wording";

type Props = { entry: Entry; zone: string };

export function EntryFacts({ entry, zone }: Props): ReactElement {
  const place = useRecord("place", entry.placeId);
  const lead = LEADS.find(({ value }) => value === entry.reminderLeadMin);
  return (
    <Card style={styles.card}>
      <ListRow icon="clock" {...describeSpan(entry, zone)} />
      {place && (
        <ListRow
          icon={place.category}
          iconColor={categoryColors[place.category]}
          title={place.name}
          onPress={() => router.navigate(`/place/${place.id}`)}
        />
      )}
      {entry.isAppointment && (
        <ListRow
          icon="heart"
          iconColor={colors.accent.icon}
          title="Couple appointment"
          detail={APPOINTMENT_REMINDERS}
        />
      )}
      {lead?.value && <ListRow icon="bell" title={`Reminder ${lead.label} before`} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: space.md } });
