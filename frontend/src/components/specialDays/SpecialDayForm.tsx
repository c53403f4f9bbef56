import type { ReactElement } from "react";

import { TEXT_LIMITS } from "@date-record/core/limits";
import type { SpecialDay } from "@date-record/core/records/types";

import { FormScreen } from "@/components/calendar/FormScreen";
import { Chips } from "@/components/ui/Chips";
import { DateField } from "@/components/ui/DateField";
import { FieldFrame } from "@/components/ui/FieldFrame";
import { TextField } from "@/components/ui/TextField";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { useDraft } from "@/hooks/useDraft";
import { useSpace } from "@/hooks/useJournal";
import { useSubmit } from "@/hooks/useSubmit";
import { useWayBack } from "@/hooks/useWayBack";
import {
  deleteSpecialDay,
  saveSpecialDay,
  specialDayDraftKey,
  type SpecialDayValues,
} from "@/store/actions/calendar";

import { KINDS } from "./kinds";

type Props = { day?: SpecialDay };

// With their icons, the three don't fit on one line.
const CHOICES = KINDS.map(({ value, label }) => ({ value, label }));
const BLANK: SpecialDayValues = { kind: "anniversary", title: "", date: null, repeatsYearly: true };

export function SpecialDayForm({ day }: Props): ReactElement {
  const space = useSpace();
  const draft = useDraft<Partial<SpecialDayValues>>(specialDayDraftKey(day?.id), () => ({}));
  const submit = useSubmit();
  const goBack = useWayBack("/special-days");
  const { kind, title, date, repeatsYearly } = { ...(day ?? BLANK), ...draft.value };

  function change(patch: Partial<SpecialDayValues>): void {
    submit.clear();
    draft.change(patch);
  }

  const removal = day && {
    label: "Delete special day",
    title: "Delete this special day?",
    message: "It leaves the calendar for both of you.",
    onDelete: () => deleteSpecialDay(space, day).then(goBack),
  };

  return (
    <FormScreen
      title={day ? "Edit special day" : "New special day"}
      draft={draft}
      submit={submit}
      onSave={() => saveSpecialDay(space, { kind, title, date, repeatsYearly }, day).then(goBack)}
      removal={removal}
    >
      <FieldFrame label="Kind">
        <Chips
          label="Kind"
          stretch
          options={CHOICES}
          value={kind}
          onChange={(to) => change({ kind: to })}
        />
      </FieldFrame>
      <TextField
        label="Title"
        value={title}
        limit={TEXT_LIMITS.specialDayTitle}
        error={submit.fieldErrors.title}
        placeholder="The day we met"
        onChangeText={(text) => change({ title: text })}
      />
      <DateField
        label="Date"
        value={date}
        hint="You'll both be reminded at 9 am."
        error={submit.fieldErrors.date}
        onChange={(to) => change({ date: to })}
      />
      <ToggleRow
        label="Repeat every year"
        value={repeatsYearly}
        onChange={(isOn) => change({ repeatsYearly: isOn })}
      />
    </FormScreen>
  );
}
