import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

const MARK = '\u0000';

/**
 * A translation whose placeholders are the elements in `parts`. Trans would
 * read a horse's name as markup.
 */
export const Sentence = ({i18nKey, values, parts}) => {
  const {t} = useTranslation();
  const marks = Object.keys(parts).map(name => [name, MARK + name + MARK]);
  return t(i18nKey, {...values, ...Object.fromEntries(marks)})
    .split(MARK)
    .map((piece, index) => (
      <Fragment key={index}>{index % 2 ? parts[piece] : piece}</Fragment>
    ));
};
