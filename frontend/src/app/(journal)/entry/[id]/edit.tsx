import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EntryForm } from "@/components/calendar/EntryForm";
import { MissingRecord } from "@/components/calendar/MissingRecord";
import { useRecord } from "@/hooks/useJournal";
import { entryDraftKey } from "@/store/actions/calendar";

export default function EditEntryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useRecord("entry", id);
  if (!entry) return <MissingRecord what="entry" draftKey={entryDraftKey(id)} />;
  return <EntryForm key={id} entry={entry} />;
}
