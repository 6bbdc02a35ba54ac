import {useTranslation} from 'react-i18next';
import {Screen, ScreenHeader, ScrollArea} from '../../components/base';
import {Terms} from '../../components/auth/Terms';

export const TermsScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen surface="white">
      <ScreenHeader back title={t('profile.settings.terms')} />
      <ScrollArea>
        <Terms />
      </ScrollArea>
    </Screen>
  );
};
