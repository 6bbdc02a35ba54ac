import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../base';
import {FollowHorseButton} from '../horses/FollowHorseButton';
import {HorseRow} from '../horses/HorseRow';
import {useIsCramped} from '../horses/useIsCramped';

/** One of `useOwnFormerHorses`. Where Follow does not fit, the screen that it opens has it. */
export const FormerHorseRow = ({horse}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasRoom = !useIsCramped();
  const open = () => navigation.push('FormerHorse', {horseId: horse.id});

  return horse.owner ? (
    <HorseRow
      horse={horse}
      action={hasRoom && <FollowHorseButton horse={horse} />}
      onPress={open}
    />
  ) : (
    <ListRow
      icon={History}
      title={horse.name}
      subtitle={t('handover.former.onlyRecords')}
      onPress={open}
    />
  );
};
