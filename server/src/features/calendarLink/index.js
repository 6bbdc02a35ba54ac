import {z} from 'zod';
import {spend} from '../../allowances.js';
import {publicAddress} from '../../http/publicAddress.js';
import {sendChunks} from '../../http/sendBytes.js';
import {writeICalendar} from '../../iCalendar.js';
import {turnsForEach} from '../../turns.js';
import {loadDiary} from './diary.js';
import {inExport} from './inExport.js';
import {
  describeLink,
  endLink,
  holderOfLink,
  linkKeySchema,
  replaceLink,
} from './links.js';

const OWN_LINK = '/users/me/calendar-link';
const DIARY = '/calendar-links/:key/diary.ics';
const SUBSCRIPTION = {name: 'Equestrian diary', refreshSeconds: 3600};

const READS = {
  name: 'calendar link reads',
  limit: 120,
  seconds: 3600,
  message: 'This calendar was fetched 120 times in an hour. Try again later.',
};

const inOwnTurn = turnsForEach(1);

const routes = [
  {
    method: 'GET',
    path: OWN_LINK,
    summary: 'When your calendar link was made; null if you have none',
    response: z.object({createdAt: z.iso.datetime().nullable()}),
    handle: ({db, viewer}) => describeLink(db, viewer.id),
  },
  {
    method: 'PUT',
    path: OWN_LINK,
    summary:
      'Make a secret iCalendar address for your diary, ending any earlier one. It is given only here.',
    holdsSecret: true,
    response: z.object({url: z.url(), createdAt: z.iso.datetime()}),
    async handle(context) {
      const {key, createdAt} = await replaceLink(context.db, context.viewer.id);
      return {
        url: publicAddress(context, DIARY.replace(':key', key)),
        createdAt,
      };
    },
  },
  {
    method: 'DELETE',
    path: OWN_LINK,
    summary: 'End your calendar link',
    handle: ({db, viewer}) => endLink(db, viewer.id),
  },
  {
    method: 'GET',
    path: DIARY,
    summary:
      'The titles, horses and times of a diary, for whoever has its link',
    access: 'anyone',
    params: {key: linkKeySchema},
    responseType: 'text/calendar',
    response: z.unknown().meta({type: 'string'}),
    async handle({db, params: {key}}) {
      const userId = await holderOfLink(db, key);
      await spend(db, READS, userId);
      return inOwnTurn(userId, () => loadDiary(db, userId));
    },
    send: (response, events) =>
      sendChunks(
        response.type('text/calendar'),
        writeICalendar(SUBSCRIPTION, events),
      ),
  },
];

export const calendarLink = {routes, inExport, onAccountDeleted: endLink};
