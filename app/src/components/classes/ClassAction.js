import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../base';
import {
  useCancelRegistration,
  useRegister,
} from '../../hooks/classes/useClassActions';
import {standingOf} from './standing';

/** The one thing that the viewer can do about a class. */
export const ClassAction = ({lesson, isOwn}) => {
  const Action = isOwn ? Edit : RIDER_ACTIONS[standingOf(lesson).state];
  return <Action lesson={lesson} />;
};

const Register = ({lesson}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const register = useRegister(lesson);
  const {trainerId, priceCredits: needed} = lesson;

  return lesson.balance < needed ? (
    <Button
      title={t('classes.register.buy')}
      onPress={() => navigation.push('Wallet', {trainerId, needed})}
    />
  ) : (
    <Button
      title={t(
        lesson.following
          ? 'classes.register.action'
          : 'classes.register.follow',
      )}
      loading={register.isPending}
      onPress={() => register.mutate()}
    />
  );
};

const Full = () => {
  const {t} = useTranslation();
  return <Button disabled variant="black" title={t('classes.states.full')} />;
};

const CancelRegistration = ({lesson}) => {
  const {t} = useTranslation();
  const {start, isPending} = useCancelRegistration(lesson);
  return (
    <Button
      variant="danger"
      title={t('classes.cancel.action')}
      loading={isPending}
      onPress={start}
    />
  );
};

const Edit = ({lesson}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      title={t('classes.edit')}
      onPress={() => navigation.push('ClassEditor', {classId: lesson.id})}
    />
  );
};

const RIDER_ACTIONS = {
  open: Register,
  full: Full,
  registered: CancelRegistration,
};
