import { DAYS_KEPT_AFTER_UNPAIRING } from "@date-record/core/limits";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { useConfirm } from "@/components/ui/ConfirmProvider";
import { ListRow } from "@/components/ui/ListRow";
import { useJournalState } from "@/hooks/useJournal";
import { useUnpair } from "@/hooks/useUnpair";
import { deviceZone } from "@/services/timeZone";
import { selectPartnerName } from "@/store/view/people";
import { colors } from "@/theme/tokens";
import { formatInstant } from "@/utils/format";

export function LeavingCard(): ReactElement {
  const confirm = useConfirm();
  const partner = useJournalState(selectPartnerName);
  const unpairing = useUnpair(({ purgeAt, hasUnsent }) =>
    confirm({
      title: `Unpair from ${partner}?`,
      message: [
        `You both lose the journal at once. It is deleted for good on ${formatInstant(purgeAt, deviceZone(), "date")}, unless you two pair again before then.`,
        ...(hasUnsent ? ["What this device hasn't sent yet waits here until that day."] : []),
      ].join("\n\n"),
      confirmLabel: "Unpair",
      cancelLabel: "Stay paired",
    }),
  );

  return (
    <Card eyebrow="Leaving">
      {unpairing.error ? <Banner message={unpairing.error} /> : null}
      <View>
        <ListRow
          icon="heart"
          iconColor={colors.text.accent}
          title={`Unpair from ${partner}`}
          detail={`Your journal is kept for ${DAYS_KEPT_AFTER_UNPAIRING} days`}
          trailing={
            unpairing.isBusy ? (
              <ActivityIndicator aria-hidden color={colors.text.faint} />
            ) : undefined
          }
          onPress={unpairing.begin}
        />
        <ListRow
          icon="trash"
          iconColor={colors.text.accent}
          title="Delete account"
          detail="Erases everything at once"
          onPress={() => router.push("/delete-account")}
        />
      </View>
    </Card>
  );
}
