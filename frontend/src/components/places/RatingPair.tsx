import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { tasteMatch } from "@date-record/core/ratings";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { useHasLargeText } from "@/components/ui/layout";
import { Stars } from "@/components/ui/Stars";
import { Txt } from "@/components/ui/Txt";
import { useJournalState, useSpace } from "@/hooks/useJournal";
import { useSubmit } from "@/hooks/useSubmit";
import { ratePlace } from "@/store/actions/ratings";
import { selectMe, selectPartnerName } from "@/store/view/people";
import { selectRatingPair } from "@/store/view/ratings";
import { colors, space } from "@/theme/tokens";

import { RatingSide } from "./RatingSide";

type Props = { placeId: string };

export function RatingPair({ placeId }: Props): ReactElement {
  const journal = useSpace();
  const { mine, theirs } = useJournalState((now) => selectRatingPair(now, placeId), shallowEqual);
  const myName = useJournalState((state) => selectMe(state)?.nickname);
  const partnerName = useJournalState(selectPartnerName);
  const saving = useSubmit();
  const hasLargeText = useHasLargeText();
  const match = tasteMatch(mine, theirs);
  const prompt = mine === null ? "Rate this place" : "Change your rating";

  const matchFigure = match !== null && (
    <View
      accessible
      role="img"
      aria-label={`Taste match ${match}%`}
      style={[styles.match, !hasLargeText && styles.between]}
    >
      <Txt variant="figure" maxFontSizeMultiplier={1.3} style={styles.figure}>
        {match}%
      </Txt>
      <Txt
        variant="eyebrow"
        tone="accent"
        style={styles.caption}
        centered
        maxFontSizeMultiplier={1.3}
      >
        Taste match
      </Txt>
    </View>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.sides}>
        <RatingSide who="me" name={myName} label="You" stars={mine} />
        {!hasLargeText && matchFigure}
        <RatingSide who="partner" name={partnerName} label={partnerName} stars={theirs} />
      </View>
      {hasLargeText && matchFigure}
      <View style={styles.rate}>
        <Txt variant="caption" tone="secondary">
          {prompt}
        </Txt>
        <Stars
          label={prompt}
          size={28}
          value={mine}
          onChange={(stars) => void saving.run(() => ratePlace(journal, placeId, stars))}
        />
      </View>
      {saving.error && <Banner message={saving.error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.sm,
    paddingTop: space.lg,
    paddingBottom: space.sm,
    backgroundColor: colors.surface.raised,
  },
  sides: { flexDirection: "row" },
  match: { alignItems: "center", justifyContent: "center" },
  between: { flex: 1 },
  figure: { fontSize: 34, lineHeight: 42 },
  caption: { paddingHorizontal: space.sm },
  rate: {
    alignItems: "center",
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line.hairline,
  },
});
