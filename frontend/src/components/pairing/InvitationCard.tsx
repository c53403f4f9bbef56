import type { PairCodeReply } from "@date-record/core/api/replies";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useColumnWidth } from "@/components/ui/layout";
import { Loading } from "@/components/ui/Loading";
import { Txt } from "@/components/ui/Txt";
import { copyText } from "@/services/clipboard";
import { shareText } from "@/services/share";
import { deviceZone } from "@/services/timeZone";
import { space } from "@/theme/tokens";
import { formatInstant } from "@/utils/format";

type Props = { invitation: PairCodeReply | null; problem: string | null; onRetry: () => void };

/** Sized from the screen, so that six of the widest letters still fit on one line. */
const CODE_SIZE_PER_WIDTH = 0.095;

export function InvitationCard({ invitation, problem, onRetry }: Props): ReactElement {
  const fontSize = useColumnWidth() * CODE_SIZE_PER_WIDTH;
  const expiry = invitation && formatInstant(invitation.expiresAt, deviceZone(), "weekdayTime");

  return (
    <Card outlined eyebrow="Your code">
      {invitation && (
        <>
          <View>
            <Txt
              testID="pair-code"
              variant="hero"
              centered
              selectable
              allowFontScaling={false}
              accessibilityHint={[...invitation.code].join(" ")}
              style={[styles.code, { fontSize }]}
            >
              {invitation.code}
            </Txt>
            <Txt variant="small" tone="secondary" centered>
              Expires {expiry}
            </Txt>
          </View>
          <View style={styles.buttons}>
            <Button
              kind="secondary"
              icon="copy"
              label="Copy"
              style={styles.button}
              onPress={() => void copyText(invitation.code, "Code copied.")}
            />
            <Button
              icon="share"
              label="Share"
              style={styles.button}
              onPress={() =>
                void shareText(
                  `Keep a journal with me on Date Record. Sign up and enter the code ${invitation.code} before ${expiry}.`,
                )
              }
            />
          </View>
        </>
      )}
      {!invitation && !problem && <Loading label="Making your code…" />}
      {problem ? (
        <Banner message={problem} action={{ label: "Try again", onPress: onRetry }} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4, lineHeight: 56 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  button: { flexGrow: 1 },
});
