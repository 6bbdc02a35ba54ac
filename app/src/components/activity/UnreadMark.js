import {useTranslation} from 'react-i18next';
import {Dot} from '../base';
import {useIsMarked} from '../../hooks/activity/useUnread';

/** A dot at the top right of its parent, while `useIsMarked(type, id)`. */
export const UnreadMark = ({type, id, style}) => {
  const {t} = useTranslation();
  return (
    useIsMarked(type, id) && <Dot label={t('activity.mark')} style={style} />
  );
};
