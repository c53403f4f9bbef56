import { PAIR_CODE_LENGTH } from "@date-record/core/limits";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { TextField } from "@/components/ui/TextField";
import { useSubmit } from "@/hooks/useSubmit";
import { fonts } from "@/theme/tokens";

type Props = { onJoin: (code: string) => Promise<void> };

export function JoinCard({ onJoin }: Props): ReactElement {
  const [code, setCode] = useState("");
  const submit = useSubmit();
  const { code: codeError, nickname, startDate } = submit.fieldErrors;
  // The profile's fields may be scrolled out of sight.
  const problem = submit.error ?? nickname ?? startDate;
  const join = (): void => void submit.run(() => onJoin(code));

  return (
    <Card>
      <TextField
        label="Your partner's code"
        value={code}
        onChangeText={(text) => {
          setCode(text);
          submit.clear();
        }}
        error={codeError}
        placeholder={"·".repeat(PAIR_CODE_LENGTH)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={join}
        style={styles.code}
      />
      {problem ? <Banner message={problem} /> : null}
      <Button label="Join" busy={submit.isBusy} onPress={join} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.serifBold, fontSize: 24, letterSpacing: 6, textAlign: "center" },
});
