// Names are indexed by every run of three characters, and by the shorter runs at their end, so
// that a query of one or two characters is a prefix of some token. FTS5's own trigram tokenizer
// finds nothing for those, and many Chinese, Japanese and Korean words are that short.

const RUN = 3;
/** More tokens than this narrow a search no further, and each one costs a look-up. */
const MAX_QUERY_TOKENS = 8;

// Full-width forms never survive `searchText`, so they are free to use. They stand in for the
// ASCII signs at which FTS5 would split a token, and one marks a whole name.
const WHOLE_NAME = "Ａ";
const FULL_WIDTH_OFFSET = 0xfee0;
const unsplittable = (text: string): string =>
  text.replace(/[^a-z0-9\u0080-\uffff]/g, (sign) =>
    String.fromCharCode(sign.charCodeAt(0) + FULL_WIDTH_OFFSET),
  );

function runsOf(text: string): string[] {
  const characters = [...unsplittable(text)];
  return characters.map(
    (first, at) => first + (characters[at + 1] ?? "") + (characters[at + 2] ?? ""),
  );
}

/** What to index for names that went through `searchText`. */
export function nameTokens(names: readonly string[]): string {
  return names
    .map((name) => `${WHOLE_NAME}${unsplittable(name)} ${runsOf(name).join(" ")}`)
    .join(" ");
}

/** An FTS5 query for the places with exactly this name. */
export function wholeNameQuery(wanted: string): string {
  return `"${WHOLE_NAME}${unsplittable(wanted)}"`;
}

/** An FTS5 query for every place whose name holds `wanted`, and a few others. */
export function partOfNameQuery(wanted: string): string {
  const runs = runsOf(wanted);
  if (runs.length < RUN) return `"${runs[0]}"*`;
  const fullRuns = runs.slice(0, 1 - RUN);
  const stride = Math.ceil(fullRuns.length / MAX_QUERY_TOKENS);
  const spread = fullRuns.filter((_, at) => (fullRuns.length - 1 - at) % stride === 0);
  return [...new Set(spread)].map((run) => `"${run}"`).join(" ");
}
