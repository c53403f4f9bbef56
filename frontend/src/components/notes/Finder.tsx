import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { compassPoint } from "@date-record/core/notes/finder";
import type { Note } from "@date-record/core/records/types";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Txt } from "@/components/ui/Txt";
import { useJournalState } from "@/hooks/useJournal";
import { useNoteFinder, type Course } from "@/hooks/useNoteFinder";
import { selectPartnerName } from "@/store/view/people";
import { space } from "@/theme/tokens";
import { formatDistance } from "@/utils/format";

import { FinderDial } from "./FinderDial";
import { NoteGone } from "./NoteGone";
import { TroubleNotice } from "./TroubleNotice";
import { locationTrouble, openingTrouble } from "./troubles";

type Props = { note: Note };

const CLOSE_RADII = 2;

function guidance(course: Course | null, radiusM: number): [headline: string, advice: string] {
  if (!course) return ["Finding where you are…", "This takes a few seconds."];
  if (course.hasArrived) return ["You're here.", "Breaking the seal…"];
  const cheer = course.metres <= CLOSE_RADII * radiusM ? "So close! Keep going" : "Head";
  return [
    `You're ${formatDistance(course.metres)} away.`,
    `${cheer} ${compassPoint(course.bearing)}.\nIt opens by itself when you arrive.`,
  ];
}

/** A locked note's screen: the way there, or what is in the way. */
export function Finder({ note }: Props): ReactElement {
  const partner = useJournalState(selectPartnerName);
  const { whereabouts, course, trouble, retry } = useNoteFinder(note);
  if (trouble === "gone") return <NoteGone />;

  const troubles = [trouble && openingTrouble(trouble, retry), locationTrouble(whereabouts)]
    .filter((found) => found !== null)
    .filter((found, index, all) => index === 0 || found.title !== all[0]?.title);
  const isClear = troubles.length === 0;
  const [headline, advice] = guidance(course, note.radiusM);
  const isListening = course
    ? course.hasArrived && isClear
    : ["searching", "weak", "silent"].includes(whereabouts.status.kind);

  return (
    <View style={styles.finder}>
      <View style={styles.words}>
        <Txt variant="eyebrow" tone="secondary" centered>
          {partner} left you something
        </Txt>
        <Txt variant="figure" heading={2} centered>
          {note.placeName}
        </Txt>
      </View>
      <FinderDial
        course={course}
        radiusM={note.radiusM}
        isListening={isListening}
        compact={!isClear}
      />
      {(course || isClear) && (
        <View style={styles.words}>
          <Txt variant="cardTitle" centered>
            {headline}
          </Txt>
          {isClear && (
            <Txt tone="secondary" centered>
              {advice}
            </Txt>
          )}
        </View>
      )}
      {isClear && (
        <Badge
          icon="lock"
          label={`Opens within ${formatDistance(note.radiusM)}`}
          style={styles.rule}
        />
      )}
      {troubles.map((found, index) => (
        <Card key={found.title}>
          <TroubleNotice trouble={found} leading={index === 0} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  finder: { gap: space.xxl, paddingTop: space.xxl },
  words: { gap: space.sm },
  rule: { alignSelf: "center" },
});
