import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {create} from 'fontkit';

const {resolve} = createRequire(import.meta.url);

const MAY_BREAK = '\u200b';
const UNSEEN = /[\n\u200b]/g;

const inter = weight =>
  create(
    readFileSync(
      resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
    ),
  );

/** How far back an accent goes to stand over its letter. */
const centreOver = (letter, {bbox: {minX, maxX}}) =>
  -((letter?.advanceWidth ?? 0) + minX + maxX) / 2 || 0;

/**
 * Sets each character at its own width. Kerning and ligatures make a long history
 * many times slower, and would draw the x in 2x10 as a times sign.
 */
function unshaped(font) {
  const known = new Map();
  const glyphOf = character =>
    known.get(character) ??
    known
      .set(character, font.glyphForCodePoint(character.codePointAt(0)))
      .get(character);
  function layout(text) {
    const glyphs = [...text.replace(UNSEEN, '')].map(glyphOf);
    return {
      glyphs,
      positions: glyphs.map((glyph, at) => ({
        xAdvance: glyph.advanceWidth,
        xOffset: glyph.advanceWidth ? 0 : centreOver(glyphs[at - 1], glyph),
        yOffset: 0,
      })),
      get advanceWidth() {
        return this.positions.reduce((sum, {xAdvance}) => sum + xAdvance, 0);
      },
    };
  }
  return Object.assign(font, {layout});
}

export const FONTS = {
  regular: unshaped(inter('400Regular')),
  strong: unshaped(inter('600SemiBold')),
  heavy: inter('800ExtraBold'),
};

export const MISSING_MARK = '□';

const covered = new Set(FONTS.regular.characterSet);

/** The text with a mark for each character that the font lacks. */
export const printable = text =>
  text
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^\n -~]/gu, character =>
      covered.has(character.codePointAt(0)) ? character : MISSING_MARK,
    );

/** Lets a line end at least every 40 characters: the time to wrap a longer word grows with its square. */
export const breakable = text =>
  text.replace(/( {40}) +/g, '$1').replace(/ +|[^ \n]{40}/gu, `$&${MAY_BREAK}`);
