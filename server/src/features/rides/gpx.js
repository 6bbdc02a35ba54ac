import {createGunzip} from 'node:zlib';
import escapeXml from 'escape-html';

// Points hold no text or object, so a closing brace ends one. The longest ride is never whole in memory.
async function* batchesOfPoints(gzipped) {
  let text = '';
  for await (const chunk of createGunzip().end(gzipped)) {
    text += chunk;
    const end = text.lastIndexOf('}') + 1;
    if (end > 0) {
      yield JSON.parse(`[${text.slice(1, end)}]`);
      text = text.slice(end);
    }
  }
}

// GPX allows no exponent, and a longitude only below 180.
const degrees = value => (value === 180 ? -180 : value).toFixed(7);

const xmlText = text => escapeXml(text.replace(/[\p{Cc}\uFFFE\uFFFF]/gu, ''));

/** Yields a GPX 1.1 file of a ride's stored `points`, with a segment for each stretch between pauses. */
export async function* writeGpx({name, startedAt, points}) {
  yield `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Equestrian" xmlns="http://www.topografix.com/GPX/1/1">
<metadata><time>${startedAt.toISOString()}</time></metadata>
<trk><name>${xmlText(name)}</name><trkseg>\n`;
  let previous;
  for await (const batch of points ? batchesOfPoints(points) : []) {
    let text = '';
    for (const point of batch) {
      if (previous && previous.segment !== point.segment) {
        text += '</trkseg><trkseg>\n';
      }
      text += `<trkpt lat="${point.lat.toFixed(7)}" lon="${degrees(point.lng)}"><time>${point.t}</time></trkpt>\n`;
      previous = point;
    }
    yield text;
  }
  yield '</trkseg></trk>\n</gpx>\n';
}
