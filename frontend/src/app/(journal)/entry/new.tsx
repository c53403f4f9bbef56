import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EntryForm } from "@/components/calendar/EntryForm";

export default function NewEntryRoute(): ReactElement {
  const { day } = useLocalSearchParams<{ day?: string }>();
  return <EntryForm day={day} />;
}
