import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {colors} from '../../look.js';
import {FONTS, breakable, printable} from './fonts.js';

// A4's width and Letter's height, so that it prints on either without scaling.
const SIZE = [595, 792];
const MARGINS = {top: 44, right: 44, bottom: 58, left: 44};
const FOOTER_Y = SIZE[1] - 44;

export const LEFT = MARGINS.left;
export const WIDTH = SIZE[0] - MARGINS.left - MARGINS.right;

const STYLES = {
  title: {font: 'heavy', size: 28, color: colors.text},
  section: {font: 'heavy', size: 15, color: colors.text},
  overline: {font: 'heavy', size: 9, color: colors.brand},
  strong: {font: 'strong', size: 10, color: colors.text},
  body: {font: 'regular', size: 9.5, color: colors.longText, lineGap: 1.5},
  muted: {font: 'regular', size: 9.5, color: colors.muted},
  cell: {font: 'strong', size: 8, color: colors.text},
  caption: {font: 'regular', size: 7.5, color: colors.muted},
};

const prepared = (style, text) =>
  style === 'body' ? breakable(printable(text)) : printable(text);

/** A PDF being written, with the app's text styles. `doc.y` is where the next thing goes. */
export function createPaper(title) {
  const doc = new PDFDocument({
    size: SIZE,
    margins: MARGINS,
    font: FONTS.regular,
    bufferPages: true,
    // It would keep 2 KB for every different word.
    fontLayoutCache: false,
    lang: 'en-GB',
    displayTitle: true,
    info: {Title: title, Creator: 'Equestrian'},
  });
  Object.entries(FONTS).forEach(entry => doc.registerFont(...entry));

  function inStyle(style, {color, lines, ...options}) {
    const {font, size, lineGap = 0, ...usual} = STYLES[style];
    doc
      .font(font)
      .fontSize(size)
      .fillColor(color ?? usual.color);
    const height = lines && (doc.currentLineHeight(true) + lineGap) * lines + 1;
    return {width: WIDTH, lineGap, height, ellipsis: true, ...options};
  }

  /** Runs on to further pages, unless `lines` cuts it short. */
  function write(style, text, {x = LEFT, y = doc.y, ...options} = {}) {
    doc.text(prepared(style, text), x, y, inStyle(style, options));
  }

  function needRoom(height) {
    if (doc.y + height > doc.page.maxY()) {
      doc.addPage();
    }
  }

  return {
    doc,
    write,
    needRoom,
    heightOf: (style, text, options) =>
      doc.heightOfString(prepared(style, text), inStyle(style, options)),
    /** A heading, kept with the first `height` of what follows it. */
    section(heading, height = 50) {
      doc.y += 22;
      needRoom(height + 26);
      write('section', heading);
      doc.y += 7;
    },
    /** Numbers the pages, and gives the file. */
    finish(footer) {
      const {count} = doc.bufferedPageRange();
      for (let page = 0; page < count; page += 1) {
        doc.switchToPage(page);
        const line = {y: FOOTER_Y, lines: 1};
        write('caption', footer, {...line, width: WIDTH - 80});
        write('caption', `Page ${page + 1} of ${count}`, {
          ...line,
          align: 'right',
        });
      }
      doc.end();
      return buffer(doc);
    },
  };
}
