import {errorMessage} from '../../../i18n';
import {showToast} from './store';

const toast = {
  show: (message, action) => showToast({message, action}),
  error: (error, action) =>
    showToast({message: errorMessage(error), failed: true, action}),
};

/** `show(text)` and `error(error)`, each with an optional `{title, onPress}`. */
export const useToast = () => toast;
