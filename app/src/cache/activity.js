import {changeQuery, changeRecords} from './records';

export const activityKeys = {
  list: ['notices'],
  unread: ['unread'],
  settings: ['noticeSettings'],
};

export const countChanged = (queryClient, count) =>
  changeQuery(queryClient, activityKeys.unread, unread => ({...unread, count}));

export const noticesRead = (queryClient, upTo) =>
  changeRecords(queryClient, activityKeys.list, notice =>
    notice.read || Number(notice.id) > Number(upTo)
      ? notice
      : {...notice, read: true},
  );
