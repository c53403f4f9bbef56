import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { useHasLargeText } from "@/components/ui/layout";
import { PersonDot } from "@/components/ui/PersonDot";
import { Txt } from "@/components/ui/Txt";
import type { AnsweredQuestion } from "@/store/view/memories";
import { colors, space } from "@/theme/tokens";

type Props = { question: AnsweredQuestion; partnerName: string };

/** One question, with the two partners' answers side by side. */
export const AnswerPair = memo(function AnswerPair({ question, partnerName }: Props): ReactElement {
  const isStacked = useHasLargeText();
  const sides = [
    { who: "me", name: "You", text: question.mine?.answer.trim() },
    { who: "partner", name: partnerName, text: question.theirs?.answer.trim() },
  ] as const;
  return (
    <Card>
      <Txt variant="strong" heading={3}>
        {question.questionText}
      </Txt>
      <View style={[styles.sides, !isStacked && styles.row]}>
        {sides.map(({ who, name, text }) => (
          <View
            key={who}
            style={[
              styles.side,
              !isStacked && [styles.column, who === "partner" && styles.divided],
            ]}
          >
            <View style={styles.person}>
              <PersonDot who={who} />
              <Txt variant="caption" tone="secondary" style={styles.name}>
                {name}
              </Txt>
            </View>
            <Txt variant="small" tone={text ? "main" : "faint"} selectable>
              {text || "No answer yet"}
            </Txt>
          </View>
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  sides: { gap: space.md },
  row: { flexDirection: "row" },
  side: { gap: space.xs },
  column: { flex: 1 },
  divided: { paddingLeft: space.md, borderLeftWidth: 1, borderLeftColor: colors.line.hairline },
  person: { flexDirection: "row", alignItems: "center", gap: space.sm },
  name: { flexShrink: 1 },
});
