import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SpecialDayForm } from "@/components/specialDays/SpecialDayForm";
import { MissingRecord } from "@/components/calendar/MissingRecord";
import { useRecord } from "@/hooks/useJournal";
import { specialDayDraftKey } from "@/store/actions/calendar";

export default function SpecialDayRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const day = useRecord("specialDay", id);
  if (!day) return <MissingRecord what="special day" draftKey={specialDayDraftKey(id)} />;
  return <SpecialDayForm key={id} day={day} />;
}
