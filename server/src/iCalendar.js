import ical, {ICalEvent, foldLines} from 'ical-generator';
import {givingWay} from './turns.js';

const END = 'END:VCALENDAR';
const LINE_BYTES = 74;
const CHUNK_LENGTH = 64 * 1024;

// The format allows no control character but the tab; the library escapes line breaks.
const printable = text => text?.replace(/[^\P{Cc}\t\r\n]/gu, '');

// The library measures each character apart, which is slow, so it gets only the long lines.
const folded = text =>
  text.replace(/[^\r\n]+/g, line =>
    Buffer.byteLength(line) > LINE_BYTES ? foldLines(line) : line,
  );

/**
 * Yields an iCalendar file in Buffers, letting other requests run meanwhile.
 * `events` is any iterable, also an async one, of `{id, title, startAt, endAt}`
 * with an optional `description`. Times are written in UTC, so no reader's idea
 * of a time zone can move them. `refreshSeconds` is for a subscription.
 */
export async function* writeICalendar({name, refreshSeconds}, events) {
  const calendar = ical({
    prodId: {company: 'Equestrian', product: 'Diary'},
    name: printable(name).replace(/[\r\n]+/g, ' '),
    ttl: refreshSeconds,
  });
  const giveWay = givingWay();
  let text = calendar.toString().slice(0, -END.length);
  for await (const {id, title, description, startAt, endAt} of events) {
    const event = {
      id: `${id}@social.equestrian.app`,
      summary: printable(title),
      description: printable(description),
      start: new Date(startAt),
      end: new Date(endAt),
    };
    text += folded(new ICalEvent(event, calendar).toString());
    if (text.length > CHUNK_LENGTH) {
      yield Buffer.from(text);
      text = '';
    }
    await giveWay();
  }
  yield Buffer.from(`${text}${END}\r\n`);
}
