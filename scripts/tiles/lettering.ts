import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import anyAscii from "any-ascii";
import { create, type Font } from "fontkit";

// Names are drawn as outlines of the app's own font. So tiles look the same whatever fonts the
// machine has, and no character of a name ever reaches the SVG, where it could pass for markup.

export interface Letter {
  /** SVG path data in font units, centred on the letter's middle. */
  outline: string;
  /** From the start of the name to the letter's middle, in ems. */
  offset: number;
}

export interface Lettering {
  letters: Letter[];
  /** In ems. */
  width: number;
}

const FONT_FILE = "@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf";
const font = create(readFileSync(createRequire(import.meta.url).resolve(FONT_FILE))) as Font;

const TRACKING_EM = 0.02;
const LONGEST_NAME = 60;
/** Scripts that read well when spelled letter by letter in Latin. Han and Arabic do not. */
const ALPHABETIC =
  /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Georgian}\p{sc=Armenian}\P{L}]+$/u;

const hasGlyph = (character: string): boolean =>
  font.hasGlyphForCodePoint(character.codePointAt(0)!);

function inLatin(name: string): string {
  if (/[^\p{sc=Latin}\P{L}]/u.test(name)) return anyAscii(name);
  return name.replace(/./gu, (character) =>
    hasGlyph(character) ? character : anyAscii(character),
  );
}

/** The first name that the font covers, else the first that can be spelled in Latin letters. */
export function drawableName(names: (string | undefined)[]): string | undefined {
  const tidy = names
    .map((name = "") => name.normalize("NFC").replace(/\p{Cf}/gu, ""))
    .map((name) => name.replace(/[\s\p{Cc}]+/gu, " ").trim())
    .filter((name) => name !== "" && name.length <= LONGEST_NAME);
  const isCovered = (name: string): boolean => name !== "" && [...name].every(hasGlyph);
  return (
    tidy.find(isCovered) ??
    tidy
      .filter((name) => ALPHABETIC.test(name))
      .map(inLatin)
      .find(isCovered)
  );
}

const outlines = new Map<number, string>();

export function letter(name: string): Lettering {
  const { glyphs, positions } = font.layout(name, { liga: false });
  let pen = 0;
  const letters = glyphs.map((glyph, index) => {
    if (!outlines.has(glyph.id)) {
      const centred = glyph.path.translate(-glyph.advanceWidth / 2, -font.capHeight / 2);
      outlines.set(glyph.id, centred.scale(1, -1).toSVG());
    }
    const offset = pen + glyph.advanceWidth / 2 / font.unitsPerEm;
    pen += positions[index]!.xAdvance / font.unitsPerEm + TRACKING_EM;
    return { outline: outlines.get(glyph.id)!, offset };
  });
  return { letters, width: pen };
}

export const UNITS_PER_EM = font.unitsPerEm;
