import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EntryDetail } from "@/components/calendar/EntryDetail";
import { MissingRecord } from "@/components/calendar/MissingRecord";
import { useRecord } from "@/hooks/useJournal";
import { commentDraftKey } from "@/store/actions/calendar";

export default function EntryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useRecord("entry", id);
  if (!entry) return <MissingRecord what="entry" draftKey={commentDraftKey(id)} />;
  return <EntryDetail key={id} entry={entry} />;
}
