import {accounts} from './accounts/index.js';
import {activity} from './activity/index.js';
import {advisers} from './advisers/index.js';
import {auth} from './auth/index.js';
import {calendar} from './calendar/index.js';
import {calendarLink} from './calendarLink/index.js';
import {careCards} from './careCards/index.js';
import {classes} from './classes/index.js';
import {credits} from './credits/index.js';
import {declines} from './declines/index.js';
import {dataExport} from './export/index.js';
import {feed} from './feed/index.js';
import {groups} from './groups/index.js';
import {handovers} from './handovers/index.js';
import {health} from './health/index.js';
import {horseFollows} from './horseFollows/index.js';
import {horses} from './horses/index.js';
import {media} from './media/index.js';
import {moderation} from './moderation/index.js';
import {pedigree} from './pedigree/index.js';
import {people} from './people/index.js';
import {posts} from './posts/index.js';
import {recordPdf} from './recordPdf/index.js';
import {rides} from './rides/index.js';
import {sharers} from './sharers/index.js';
import {shares} from './shares/index.js';

// Routes match, and a deleted account is cleared, in this order. Classes come
// before credits, which they refund, records before the past owners who kept
// them, and horses before their pedigree entries.
export const features = [
  feed,
  health,
  auth,
  people, // /users/suggested before /users/:id
  accounts,
  dataExport,
  activity,
  media,
  moderation,
  posts,
  groups,
  classes,
  credits,
  advisers,
  sharers,
  rides,
  calendar,
  careCards,
  recordPdf,
  calendarLink,
  horseFollows,
  shares,
  handovers,
  declines,
  horses,
  pedigree,
];

export const routes = features.flatMap(feature => feature.routes);
