import { passwordSignInSchema, signUpSchema } from "@date-record/core/api/requests";
import { MIN_PASSWORD_LENGTH } from "@date-record/core/limits";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, type TextInput } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Entrance } from "@/components/ui/Entrance";
import { TextField } from "@/components/ui/TextField";
import { useJournal } from "@/hooks/useJournal";
import { useSubmit } from "@/hooks/useSubmit";
import { space } from "@/theme/tokens";

import { PasswordField } from "./PasswordField";

type Props = { purpose: "signIn" | "signUp" };

export function AccountForm({ purpose }: Props): ReactElement {
  const journal = useJournal();
  const submit = useSubmit();
  const [email, setEmail] = useState("");
  const [password, setPassword] = useState("");
  const passwordInput = useRef<TextInput>(null);
  const isNew = purpose === "signUp";
  const schema = isNew ? signUpSchema : passwordSignInSchema;

  const send = (): void =>
    void submit.run(() => journal[purpose](schema.parse({ email, password })));

  return (
    <Entrance order={1}>
      <Card style={styles.form}>
        <TextField
          label="E-mail"
          value={email}
          onChangeText={setEmail}
          error={submit.fieldErrors.email}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <PasswordField
          ref={passwordInput}
          value={password}
          onChangeText={setPassword}
          error={submit.fieldErrors.password}
          hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
          autoComplete={isNew ? "new-password" : "current-password"}
          onSubmitEditing={send}
        />
        {submit.error ? <Banner message={submit.error} /> : null}
        <Button label={isNew ? "Create account" : "Sign in"} busy={submit.isBusy} onPress={send} />
      </Card>
    </Entrance>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg } });
