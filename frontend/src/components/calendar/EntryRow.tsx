import { router } from "expo-router";
import { memo, type ReactElement } from "react";

import type { Entry } from "@date-record/core/records/types";
import type { PlainDate } from "@date-record/core/scalars";

import { PersonDot } from "@/components/ui/PersonDot";
import { useRecord } from "@/hooks/useJournal";
import { usePerson } from "@/hooks/usePerson";

import { RowCard } from "./RowCard";
import { hoursOn } from "./wording";

type Props = { entry: Entry; day: PlainDate; zone: string };

export const EntryRow = memo(function EntryRow({ entry, day, zone }: Props): ReactElement {
  const place = useRecord("place", entry.placeId);
  const author = usePerson(entry.authorId);
  const facts = [hoursOn(day, entry, zone), entry.isAppointment && "Appointment", place?.name];
  return (
    <RowCard
      recordId={entry.id}
      title={entry.title}
      detail={facts.filter(Boolean).join(" · ")}
      leading={<PersonDot {...author} />}
      onPress={() => router.navigate(`/entry/${entry.id}`)}
    />
  );
});
