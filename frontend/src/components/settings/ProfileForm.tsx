import { TEXT_LIMITS } from "@date-record/core/limits";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { DateField } from "@/components/ui/DateField";
import { TextField } from "@/components/ui/TextField";
import { useDraft } from "@/hooks/useDraft";
import { useJournalState, useSpace } from "@/hooks/useJournal";
import { useSubmit } from "@/hooks/useSubmit";
import { today } from "@/services/timeZone";
import { showToast } from "@/services/toast";
import { PROFILE_DRAFT, saveProfile, type Profile } from "@/store/actions/profile";
import { selectCouple, selectMe } from "@/store/view/people";

export function ProfileForm(): ReactElement {
  const space = useSpace();
  const me = useJournalState(selectMe);
  const couple = useJournalState(selectCouple);
  const touched = useDraft<Partial<Profile>>(PROFILE_DRAFT, () => ({}));
  const submit = useSubmit();
  const profile: Profile = {
    nickname: me?.nickname ?? "",
    birthday: me?.birthday ?? null,
    startDate: couple?.startDate ?? null,
    ...touched.value,
  };

  function discard(): void {
    touched.discard();
    submit.clear();
  }

  async function save(): Promise<void> {
    if (!(await submit.run(() => saveProfile(space, touched.value)))) return;
    touched.discard();
    showToast("Profile saved.");
  }

  return (
    <Card eyebrow="Profile">
      <TextField
        label="Your nickname"
        value={profile.nickname}
        onChangeText={(nickname) => touched.change({ nickname })}
        error={submit.fieldErrors.nickname}
        limit={TEXT_LIMITS.nickname}
        autoComplete="nickname"
        enterKeyHint="done"
      />
      <DateField
        label="Your birthday"
        optional
        latest={today()}
        value={profile.birthday}
        onChange={(birthday) => touched.change({ birthday })}
        error={submit.fieldErrors.birthday}
      />
      <DateField
        label="Together since"
        hint="Both dates repeat on your calendar."
        optional
        value={profile.startDate}
        onChange={(startDate) => touched.change({ startDate })}
        error={submit.fieldErrors.startDate}
      />
      {submit.error ? <Banner message={submit.error} /> : null}
      {Object.keys(touched.value).length > 0 && (
        <>
          <Button label="Save profile" busy={submit.isBusy} onPress={() => void save()} />
          <Button kind="link" label="Discard changes" onPress={discard} />
        </>
      )}
    </Card>
  );
}
