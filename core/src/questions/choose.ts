import type { Category } from "../records/fields";
import bundled from "./templates.json";

export const QUESTIONS_PER_MEMORY = 3;

export interface QuestionTemplate {
  key: string;
  category: Category;
  /** Holds a `{place}` slot. */
  text: string;
}

export interface Question {
  questionKey: string;
  questionText: string;
}

export interface QuestionHistory {
  /** The keys asked at this place before, once for each time. */
  asked: readonly string[];
  /** Varies the choice among equals, so that every new cafe doesn't open with the same three. */
  turn: number;
  /** Keys to ask whatever the category, because they already have an answer. */
  keep?: readonly string[];
}

export const TEMPLATES = bundled as readonly QuestionTemplate[];

/** The order in which a memory's questions show, on the form and for both partners after. */
export const byQuestion = (a: Question, b: Question): number =>
  Number(a.questionKey > b.questionKey) - Number(a.questionKey < b.questionKey);

/** Three questions that name the place: its category's least asked, topped up from "other". */
export function chooseQuestions(
  place: { name: string; category: Category },
  { asked, turn, keep = [] }: QuestionHistory,
  templates: readonly QuestionTemplate[] = TEMPLATES,
): Question[] {
  const timesAsked = ({ key }: QuestionTemplate): number =>
    asked.filter((other) => other === key).length;

  function bestFirst(category: Category): QuestionTemplate[] {
    const all = templates.filter((template) => template.category === category);
    const start = (turn * QUESTIONS_PER_MEMORY) % Math.max(all.length, 1);
    const rotated = [...all.slice(start), ...all.slice(0, start)];
    return rotated.sort((a, b) => timesAsked(a) - timesAsked(b));
  }

  const kept = templates.filter(({ key }) => keep.includes(key));
  return [...new Set([...kept, ...bestFirst(place.category), ...bestFirst("other")])]
    .slice(0, QUESTIONS_PER_MEMORY)
    .map(({ key, text }) => ({
      questionKey: key,
      // A replacement given as a string would expand `$&` in the name.
      questionText: text.replaceAll("{place}", () => place.name),
    }))
    .sort(byQuestion);
}
