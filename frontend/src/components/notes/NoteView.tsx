import { useState, type ReactElement } from "react";

import { isReadable } from "@date-record/core/records/types";

import { Loading } from "@/components/ui/Loading";
import { useJournalState, useRecord } from "@/hooks/useJournal";
import { selectHasLoaded, selectMyId } from "@/store/view/people";

import { Finder } from "./Finder";
import { FoundNote } from "./FoundNote";
import { NoteGone } from "./NoteGone";
import { OwnNote } from "./OwnNote";

type Props = { id: string };

/** One note, as whoever is looking may see it now. */
export function NoteView({ id }: Props): ReactElement {
  const note = useRecord("note", id);
  const myId = useJournalState(selectMyId);
  const hasLoaded = useJournalState(selectHasLoaded);
  const [wasLocked, setWasLocked] = useState(false);

  if (!note) return hasLoaded ? <NoteGone /> : <Loading label="Fetching your notes…" />;
  if (!isReadable(note)) {
    if (!wasLocked) setWasLocked(true);
    return <Finder note={note} />;
  }
  if (note.authorId === myId) return <OwnNote note={note} />;
  return <FoundNote note={note} justOpened={wasLocked} />;
}
