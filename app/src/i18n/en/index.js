import activity from './activity.json';
import advisers from './advisers.json';
import auth from './auth.json';
import calendar from './calendar.json';
import calendarLink from './calendarLink.json';
import classes from './classes.json';
import common from './common.json';
import compose from './compose.json';
import credits from './credits.json';
import feed from './feed.json';
import groups from './groups.json';
import handover from './handover.json';
import horses from './horses.json';
import moderation from './moderation.json';
import network from './network.json';
import pedigree from './pedigree.json';
import photos from './photos.json';
import profile from './profile.json';
import records from './records.json';
import reminders from './reminders.json';
import rides from './rides.json';
import sharers from './sharers.json';
import shares from './shares.json';
import takeaway from './takeaway.json';

export const en = {
  activity,
  advisers,
  auth,
  calendar,
  calendarLink,
  classes,
  common,
  compose,
  credits,
  feed,
  groups,
  handover,
  horses,
  moderation,
  network,
  pedigree,
  photos,
  profile,
  records,
  reminders,
  rides,
  sharers,
  shares,
  takeaway,
};
