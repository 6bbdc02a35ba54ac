import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {getLocales} from 'react-native-localize';
import {en} from './en';

/** The phone's language and region, such as "en-GB". */
export const locale = getLocales()[0].languageTag;

export const i18n = i18next;

i18n.use(initReactI18next).init({
  lng: locale,
  fallbackLng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // React Native never reads text as markup.
  interpolation: {escapeValue: false},
});

/**
 * Translates a sentence from the rules or the server. The English sentence is
 * its own key, in a language's `messages` namespace.
 */
export const translateMessage = sentence =>
  i18n.t(sentence, {
    ns: 'messages',
    keySeparator: false,
    nsSeparator: false,
    skipInterpolation: true,
  });

/** What to tell the user about an error, or about a sentence standing for one. */
export function errorMessage(error) {
  const sentence = typeof error === 'string' ? error : error?.message;
  return sentence
    ? translateMessage(sentence)
    : i18n.t('common.failed.message');
}
