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
  candidates: (groupId, q) => ['members', 'candidates', groupId, q],
};

export const invitationKeys = {all: ['groupInvitations']};

export const refreshGroups = queryClient =>
  refresh(queryClient, groupKeys.all, memberKeys.all, invitationKeys.all);

export function groupLeft(queryClient, groupId) {
  queryClient.removeQueries({queryKey: postKeys.group(groupId)});
  removeRecord(queryClient, 'groups', groupId);
}
