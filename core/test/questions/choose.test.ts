import { describe, expect, it } from "vitest";

import { TEXT_LIMITS } from "../../src/limits";
import { chooseQuestions, TEMPLATES } from "../../src/questions/choose";
import { CATEGORIES } from "../../src/records/fields";
import { validateFields } from "../../src/records/validate";

const CAFE = { name: "Café Brisa", category: "cafe" } as const;
const keysOf = (questions) => questions.map((question) => question.questionKey);

describe("the bundled questions", () => {
  it.each(CATEGORIES)("has at least eight for %s", (category) => {
    const own = TEMPLATES.filter((template) => template.category === category);
    expect(own.length).toBeGreaterThanOrEqual(8);
  });

  it("gives each a key of its own, a known category, and room for the longest name", () => {
    expect(new Set(TEMPLATES.map(({ key }) => key)).size).toBe(TEMPLATES.length);
    const name = "n".repeat(TEXT_LIMITS.placeName);
    for (const template of TEMPLATES) {
      expect(CATEGORIES).toContain(template.category);
      const place = { name, category: template.category };
      const [question] = chooseQuestions(place, { asked: [], turn: 0 }, [template]);
      expect(question.questionText).toContain(name);
      expect(validateFields("answer", "edit", question).ok).toBe(true);
    }
  });
});

describe("choosing questions", () => {
  it.each(["$& $1 $$ $` $'", "{place}", "<b>ცისფერი ბაღი</b>"])("keeps %s as typed", (name) => {
    const template = { key: "a", category: "cafe", text: "At {place}?" } as const;
    expect(chooseQuestions({ ...CAFE, name }, { asked: [], turn: 0 }, [template])).toEqual([
      { questionKey: "a", questionText: `At ${name}?` },
    ]);
  });

  it.each([0, 1, 2, 7])("asks every question before any again, from turn %i", (turn) => {
    const asked = [];
    for (let round = 1; round <= 2; round += 1) {
      for (let visit = 0; visit < 3; visit += 1) {
        asked.push(...keysOf(chooseQuestions(CAFE, { asked, turn })));
      }
      for (const { key } of TEMPLATES.filter(({ category }) => category === "cafe")) {
        expect(asked.filter((other) => other === key)).toHaveLength(round);
      }
    }
  });

  it("opens the next new cafe with other questions", () => {
    const [first, second] = [0, 1].map((turn) => chooseQuestions(CAFE, { asked: [], turn }));
    expect(new Set(keysOf([...first, ...second])).size).toBe(6);
  });

  it("tops up from other when a category has fewer than three", () => {
    const few = TEMPLATES.filter(({ key, category }) => category !== "cafe" || key === "cafe.seat");
    const keys = keysOf(chooseQuestions(CAFE, { asked: ["cafe.seat"], turn: 0 }, few));
    expect(keys.map((key) => key.split(".")[0])).toEqual(["cafe", "other", "other"]);
  });

  it("keeps an answered question from another category, under the new name", () => {
    const questions = chooseQuestions(CAFE, { asked: [], turn: 0, keep: ["bar.toast"] });
    expect(questions).toHaveLength(3);
    expect(questions[0].questionText).toBe("What did we raise a glass to at Café Brisa?");
  });
});
