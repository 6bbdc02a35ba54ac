import {useTranslation} from 'react-i18next';
import {Screen, ScreenHeader} from '../../components';

export const HorsesScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Horses')} />
    </Screen>
  );
};
