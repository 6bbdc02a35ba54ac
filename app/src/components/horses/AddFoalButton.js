import {canHaveFoals} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {Button} from '../base';

/** On your own mare or stallion. Takes Button's props. */
export const AddFoalButton = ({horse, ...props}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    horse.canEdit &&
    canHaveFoals(horse) && (
      <Button
        small
        icon={Plus}
        title={t('horses.family.addFoal')}
        onPress={() => navigation.push('HorseEditor', {parentId: horse.id})}
        {...props}
      />
    )
  );
};
