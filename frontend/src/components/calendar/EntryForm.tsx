import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { startingAt, suggestedSpan, wallSpanOf } from "@date-record/core/calendar/span";
import { TEXT_LIMITS } from "@date-record/core/limits";
import type { Entry } from "@date-record/core/records/types";
import { plainDateSchema } from "@date-record/core/scalars";

import { Chips } from "@/components/ui/Chips";
import { FieldFrame } from "@/components/ui/FieldFrame";
import { TextField } from "@/components/ui/TextField";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { useDraft } from "@/hooks/useDraft";
import { useSpace } from "@/hooks/useJournal";
import { useLeave } from "@/hooks/useLeave";
import { useSubmit } from "@/hooks/useSubmit";
import { useToday } from "@/hooks/useToday";
import { useWayBack } from "@/hooks/useWayBack";
import {
  addEntry,
  deleteEntry,
  entryDraftKey,
  reviseEntry,
  type EntryValues,
} from "@/store/actions/calendar";

import { EdgeFields } from "./EdgeFields";
import { FormScreen } from "./FormScreen";
import { PlaceField } from "./PlaceField";
import { APPOINTMENT_REMINDERS, LEADS } from "./wording";

type Props = { entry?: Entry; /** The day that a new entry starts on. */ day?: string };

const BLANK = { title: "", placeId: null, isAppointment: false, reminderLeadMin: null };

export function EntryForm({ entry, day }: Props): ReactElement {
  const space = useSpace();
  const { today, zone } = useToday();
  const draft = useDraft<Partial<EntryValues>>(entryDraftKey(entry?.id), () => ({}));
  const submit = useSubmit();
  const leave = useLeave();
  const goBack = useWayBack(
    entry ? `/entry/${entry.id}` : { pathname: "/calendar", params: { day } },
  );
  const [suggested] = useState(() =>
    suggestedSpan(plainDateSchema.safeParse(day).data ?? today, Date.now(), zone),
  );
  const { title, placeId, isAppointment, reminderLeadMin } = {
    ...(entry ?? BLANK),
    ...draft.value,
  };
  const span = draft.value.span ?? (entry ? wallSpanOf(entry, zone) : suggested);
  const edgeProps = { allDay: span.allDay, errors: submit.fieldErrors };

  function change(patch: Partial<EntryValues>): void {
    submit.clear();
    draft.change(patch);
  }

  async function save(): Promise<void> {
    if (entry) {
      await reviseEntry(space, entry, draft.value, zone);
      return goBack();
    }
    const values = { title, span, placeId, isAppointment, reminderLeadMin };
    const startDay = await addEntry(space, values, zone);
    if (startDay === day) goBack();
    else leave(() => router.dismissTo({ pathname: "/calendar", params: { day: startDay } }));
  }

  const removal = entry && {
    label: "Delete entry",
    title: "Delete this entry?",
    message: "Its comments and reminders go with it, for both of you.",
    onDelete: () =>
      deleteEntry(space, entry).then(() => leave(() => router.dismissTo("/calendar"))),
  };

  return (
    <FormScreen
      title={entry ? "Edit entry" : "New entry"}
      draft={draft}
      submit={submit}
      onSave={save}
      removal={removal}
    >
      <TextField
        label="Title"
        value={title}
        limit={TEXT_LIMITS.entryTitle}
        error={submit.fieldErrors.title}
        placeholder="Dinner by the river"
        onChangeText={(text) => change({ title: text })}
      />
      <ToggleRow
        label="All day"
        value={span.allDay}
        onChange={(allDay) => change({ span: { ...span, allDay } })}
      />
      <EdgeFields
        {...edgeProps}
        side="start"
        edge={span.start}
        onChange={(start) => change({ span: startingAt(span, start) })}
      />
      <EdgeFields
        {...edgeProps}
        side="end"
        edge={span.end}
        onChange={(end) => change({ span: { ...span, end } })}
      />
      <PlaceField placeId={placeId} onChange={(id) => change({ placeId: id })} />
      <ToggleRow
        label="Couple appointment"
        detail={APPOINTMENT_REMINDERS}
        value={isAppointment}
        onChange={(isOn) => change({ isAppointment: isOn })}
      />
      <FieldFrame
        label="Reminder before it starts"
        hint={span.allDay && reminderLeadMin ? "Counted back from midnight." : undefined}
      >
        <Chips<EntryValues["reminderLeadMin"]>
          label="Reminder"
          options={LEADS}
          value={reminderLeadMin ?? null}
          onChange={(lead) => change({ reminderLeadMin: lead })}
        />
      </FieldFrame>
    </FormScreen>
  );
}
