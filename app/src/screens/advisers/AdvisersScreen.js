import {useTranslation} from 'react-i18next';
import {Screen, ScreenHeader} from '../../components';

export const AdvisersScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Advisers')} />
    </Screen>
  );
};
