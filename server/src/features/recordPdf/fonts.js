import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {create} from 'fontkit';

const {resolve} = createRequire(import.meta.url);

const inter = weight =>
  readFileSync(
    resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
  );

export const FONTS = {
  regular: inter('400Regular'),
  strong: inter('600SemiBold'),
  heavy: inter('800ExtraBold'),
};

export const MISSING_MARK = '□';

const covered = new Set(create(FONTS.regular).characterSet);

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
