import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useToneColor} from './surface';

export const Spinner = ({tone = 'muted', ...props}) => {
  const {t} = useTranslation();
  const color = useToneColor(tone);
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={color}
      {...props}
    />
  );
};
