import {useTranslation} from 'react-i18next';
import {ShareButton} from '../shares/ShareButton';

export const ShareHorseButton = ({horse}) => {
  const {t} = useTranslation();
  return horse.private ? null : (
    <ShareButton
      target={{horseId: horse.id}}
      label={t('horses.page.share', {name: horse.name})}
    />
  );
};
