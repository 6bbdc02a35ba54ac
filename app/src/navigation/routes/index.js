import {activityRoutes} from './activity';
import {advisersRoutes} from './advisers';
import {calendarRoutes} from './calendar';
import {classesRoutes} from './classes';
import {composeRoutes} from './compose';
import {feedRoutes} from './feed';
import {groupsRoutes} from './groups';
import {handoverRoutes} from './handover';
import {horsesRoutes} from './horses';
import {moderationRoutes} from './moderation';
import {profileRoutes} from './profile';
import {recordsRoutes} from './records';
import {ridesRoutes} from './rides';
import {sharersRoutes} from './sharers';
import {sharesRoutes} from './shares';
import {takeawayRoutes} from './takeaway';

/** Each is `{name, getComponent, options}`; a screen's code loads when it is first shown. */
export const routes = [
  ...activityRoutes,
  ...advisersRoutes,
  ...calendarRoutes,
  ...classesRoutes,
  ...composeRoutes,
  ...feedRoutes,
  ...groupsRoutes,
  ...handoverRoutes,
  ...horsesRoutes,
  ...moderationRoutes,
  ...profileRoutes,
  ...recordsRoutes,
  ...ridesRoutes,
  ...sharersRoutes,
  ...sharesRoutes,
  ...takeawayRoutes,
];

export const hidesTabBar = name =>
  routes.some(route => route.name === name && route.options?.hideTabBar);
