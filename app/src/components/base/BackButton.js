import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';

export const BackButton = props => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      {...props}
    />
  );
};
