import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Txt } from "@/components/ui/Txt";
import { STEPS, type Step } from "@/store/actions/memoryDraft";
import { colors, radius, space } from "@/theme/tokens";

type Props = { step: Step };

const WORDING: Record<Step, { title: string; message?: string }> = {
  photos: {
    title: "Start with photos",
    message: "They can fill in the place and the date for you.",
  },
  place: { title: "Where were you?" },
  date: { title: "When was it?" },
  questions: { title: "Three questions", message: "Answer the ones you like and skip the rest." },
  rating: { title: "How was it?" },
};

export function StepHeading({ step }: Props): ReactElement {
  const index = STEPS.indexOf(step);
  const { title, message } = WORDING[step];
  return (
    <View style={styles.heading}>
      <View aria-hidden style={styles.track}>
        {STEPS.map((other, at) => (
          <View key={other} style={[styles.segment, at <= index && styles.reached]} />
        ))}
      </View>
      <View aria-live="polite" style={styles.words}>
        <Txt variant="eyebrow" tone="secondary">
          Step {index + 1} of {STEPS.length}
        </Txt>
        <Txt variant="title" heading={2}>
          {title}
        </Txt>
        {message && <Txt tone="secondary">{message}</Txt>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xl },
  track: { flexDirection: "row", gap: space.xs },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.line.outline,
    opacity: 0.4,
  },
  reached: { backgroundColor: colors.accent.icon, opacity: 1 },
  words: { gap: space.xs },
});
