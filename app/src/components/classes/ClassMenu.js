import {canTeach} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useTranslation} from 'react-i18next';
import {IconButton, Spinner, useActionMenu} from '../base';
import {useSession} from '../../contexts/SessionContext';
import {useCancelClass} from '../../hooks/classes/useClassActions';
import {isAhead} from './standing';

/** What a trainer can do with their class besides editing it. */
export const ClassMenu = ({lesson}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const cancel = useCancelClass(lesson);
  const actions = [
    canTeach(useSession().user) && {
      label: t('classes.duplicate'),
      icon: Copy,
      onPress: () => navigation.push('ClassEditor', {copyOfId: lesson.id}),
    },
    isAhead(lesson) && {
      label: t('classes.callOff.action'),
      icon: CalendarX,
      destructive: true,
      onPress: cancel.start,
    },
  ];

  if (cancel.isPending) {
    return <Spinner />;
  }
  return (
    actions.some(Boolean) && (
      <IconButton
        icon={Ellipsis}
        label={t('common.more')}
        onPress={() => showMenu({actions})}
      />
    )
  );
};
