import { passwordProofSchema } from "@date-record/core/api/requests";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useConfirm } from "@/components/ui/ConfirmProvider";
import { Txt } from "@/components/ui/Txt";
import { useJournal, useJournalState } from "@/hooks/useJournal";
import { useSubmit } from "@/hooks/useSubmit";
import { platformSignIn } from "@/services/platformSignIn";
import { showToast } from "@/services/toast";
import { selectMe, selectPartner } from "@/store/view/people";
import { space } from "@/theme/tokens";

import { PasswordField } from "./PasswordField";

export function DeleteAccountForm(): ReactElement {
  const journal = useJournal();
  const confirm = useConfirm();
  const submit = useSubmit();
  const provider = useJournalState((state) => selectMe(state)?.provider);
  const partner = useJournalState((state) => selectPartner(state)?.nickname);
  const [password, setPassword] = useState("");
  const platform = platformSignIn?.provider === provider ? platformSignIn : null;
  const loss = partner
    ? `${partner} loses the journal too, with everything you both put in it.`
    : "If you shared a journal, your former partner loses it too, and pairing again won't bring it back.";

  async function deleteAccount(): Promise<void> {
    const typed = platform ? null : passwordProofSchema.parse({ password });
    const isSure = await confirm({
      title: "Delete your account?",
      message: `${loss} This can't be undone.`,
      confirmLabel: "Delete for good",
      cancelLabel: "Keep my account",
    });
    // The platform is asked last, since the server takes only a fresh token.
    const proof = isSure && (typed ?? (await platform?.prove()));
    if (!proof) return;
    await journal.deleteAccount(proof);
    showToast("Your account is deleted.");
  }
  const begin = (): void => void submit.run(deleteAccount);

  return (
    <>
      <Card title="This can't be undone">
        <Txt tone="secondary">
          Your account is erased at once, along with every memory, photo, note and plan.
        </Txt>
        <Txt>{loss}</Txt>
      </Card>
      <Card style={styles.form}>
        {platform ? (
          <Txt tone="secondary">{platform.name} will ask you to confirm that it&apos;s you.</Txt>
        ) : (
          <PasswordField
            value={password}
            onChangeText={setPassword}
            hint="To be sure that it's you."
            error={submit.fieldErrors.password}
            onSubmitEditing={begin}
          />
        )}
        {submit.error ? <Banner message={submit.error} /> : null}
        <Button icon="trash" label="Delete my account" busy={submit.isBusy} onPress={begin} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg } });
