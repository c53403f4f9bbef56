import { pairingProfileSchema, type PairingProfile } from "@date-record/core/api/requests";
import { TEXT_LIMITS } from "@date-record/core/limits";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { DateField } from "@/components/ui/DateField";
import { TextField } from "@/components/ui/TextField";

type Props = { profile: PairingProfile; onChange: (patch: PairingProfile) => void };

export function ProfileCard({ profile, onChange }: Props): ReactElement {
  const problemWith = (field: keyof PairingProfile): string | undefined =>
    pairingProfileSchema.shape[field].safeParse(profile[field]).error?.issues[0]?.message;

  return (
    <Card>
      <TextField
        label="Your nickname"
        value={profile.nickname ?? ""}
        onChangeText={(nickname) => onChange({ nickname })}
        error={problemWith("nickname")}
        limit={TEXT_LIMITS.nickname}
        placeholder="What your partner calls you"
        autoComplete="nickname"
        enterKeyHint="done"
      />
      <DateField
        label="Together since (optional)"
        optional
        value={profile.startDate ?? null}
        onChange={(startDate) => onChange({ startDate })}
        error={problemWith("startDate")}
      />
    </Card>
  );
}
