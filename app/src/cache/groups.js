import {postKeys} from './posts';
import {refresh, removeRecord} from './records';

export const groupKeys = {
  all: ['groups'],
  list: ['groups', 'list'],
  one: groupId => ['groups', 'one', groupId],
};

export const memberKeys = {
  all: ['members'],
  ofGroup: groupId => ['members', groupId],
};

export const refreshGroups = queryClient =>
  refresh(queryClient, groupKeys.all, memberKeys.all);

export function groupLeft(queryClient, groupId) {
  queryClient.removeQueries({queryKey: postKeys.group(groupId)});
  removeRecord(queryClient, 'groups', groupId);
}
