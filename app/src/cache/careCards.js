import {changeQuery} from './records';

export const careCardKeys = {
  /** By horse id, the written cards of all the horses that you keep. */
  kept: ['careCards', 'kept'],
  one: horseId => ['careCards', 'one', horseId],
};

export const keepCareCard = (queryClient, horseId, card) =>
  changeQuery(queryClient, careCardKeys.kept, cards => ({
    ...cards,
    [horseId]: card,
  }));
