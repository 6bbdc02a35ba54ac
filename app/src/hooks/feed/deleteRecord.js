import {api} from '../../api';

/** Also succeeds for what is already gone, as it is after a lost answer. */
export const deleteRecord = path =>
  api.delete(path).catch(error => {
    if (error.status !== 404) {
      throw error;
    }
  });
