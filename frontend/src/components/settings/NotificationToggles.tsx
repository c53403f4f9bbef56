import type { NotifPrefs } from "@date-record/core/records/fields";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { messageOf } from "@/api/errors";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { useJournalState, useSpace } from "@/hooks/useJournal";
import { saveToggle } from "@/store/actions/profile";
import { selectMe } from "@/store/view/people";

type Toggle = keyof NotifPrefs;

const WORDING: Record<Toggle, { label: string; detail: string }> = {
  calendarChanges: { label: "Calendar changes", detail: "Your partner adds or edits a plan" },
  comments: { label: "Comments", detail: "Your partner comments on a plan" },
  reminders: { label: "Reminders", detail: "Before plans and appointments" },
  specialDays: { label: "Special days", detail: "On the morning of each one" },
  notes: { label: "Hidden notes", detail: "A note you hid is opened" },
};

export function NotificationToggles(): ReactElement {
  const space = useSpace();
  const prefs = useJournalState((state) => selectMe(state)?.notifPrefs);
  const [problem, setProblem] = useState<string | null>(null);

  // Not `useSubmit`, which would drop a second toggle flipped while the first is being stored.
  function flip(toggle: Toggle, isOn: boolean): void {
    setProblem(null);
    saveToggle(space, toggle, isOn).catch((error: unknown) => setProblem(messageOf(error)));
  }

  return (
    <Card eyebrow="Notifications">
      {problem ? <Banner message={problem} /> : null}
      <View>
        {(Object.keys(WORDING) as Toggle[]).map((toggle) => (
          <ToggleRow
            key={toggle}
            {...WORDING[toggle]}
            value={prefs?.[toggle] ?? true}
            onChange={(isOn) => flip(toggle, isOn)}
          />
        ))}
      </View>
    </Card>
  );
}
