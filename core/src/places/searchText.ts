// Accents of Latin, Greek and Cyrillic, optional Hebrew and Arabic vowel points, and invisible
// characters. Marks that spell a different word, as in Thai, Hindi or kana, are kept.
const IGNORED =
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0640\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f]/g;

/** Letters whose accent Unicode does not split off, and the quotes that phone keyboards curl. */
const PLAIN_FORMS: Record<string, string> = {
  æ: "ae",
  ð: "d",
  đ: "d",
  ħ: "h",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

/** A name or query without case, accents, Unicode form or stray spaces. It holds no line break. */
export function searchText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(IGNORED, "")
    .toUpperCase()
    .toLowerCase()
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter)
    .replace(/[\s\0]+/g, " ")
    .trim()
    .normalize("NFC");
}
