import {idPageQuery, pageOf} from '../../http/paging.js';
import {noticeSettingsSchema, readNoticesSchema} from '../../rules.js';
import {inExport} from './inExport.js';
import {countUnread, findUnread, listNotices, markRead} from './read.js';
import {
  removeAccount,
  removeBetween,
  removeOldNotices,
  withdrawActsOf,
} from './removal.js';
import {countSchema, noticeSchema, placesSchema} from './schemas.js';
import {changeSettings, loadSettings} from './settings.js';

const routes = [
  {
    method: 'GET',
    path: '/activity',
    summary: 'Your notices of the past 90 days, newest first',
    query: idPageQuery,
    response: pageOf(noticeSchema),
    handle: ({db, viewer, query}) => listNotices(db, viewer.id, query.cursor),
  },
  {
    method: 'GET',
    path: '/activity/unread',
    summary: 'How many of your notices are unread',
    response: countSchema,
    handle: ({db, viewer}) => countUnread(db, viewer.id),
  },
  {
    method: 'GET',
    path: '/activity/places',
    summary: 'That count, and the classes and groups that have any',
    response: placesSchema,
    handle: ({db, viewer}) => findUnread(db, viewer.id),
  },
  {
    method: 'POST',
    path: '/activity/read',
    summary: 'Mark a notice and the older ones as read',
    body: readNoticesSchema,
    handle: ({db, viewer, body}) => markRead(db, viewer.id, body),
  },
  {
    method: 'GET',
    path: '/activity/settings',
    summary: 'Which of the optional notices you get',
    response: noticeSettingsSchema,
    handle: ({db, viewer}) => loadSettings(db, viewer.id),
  },
  {
    method: 'PATCH',
    path: '/activity/settings',
    summary: 'Turn optional notices on or off, from now on',
    body: noticeSettingsSchema.partial(),
    response: noticeSettingsSchema,
    handle: ({db, viewer, body}) => changeSettings(db, viewer.id, body),
  },
];

export const activity = {
  routes,
  socketEvents: {activity: countUnread},
  chores: [{name: 'old notices', everySeconds: 3600, run: removeOldNotices}],
  inExport,
  onAccountDeleted: removeAccount,
  onBlocked: removeBetween,
  onHidden: withdrawActsOf,
};
