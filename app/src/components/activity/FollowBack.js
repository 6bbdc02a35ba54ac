import {useTranslation} from 'react-i18next';
import {useUser} from '../../hooks/profile/useUser';
import {FollowToggle} from '../profile/FollowToggle';

/** For the person whom the row names. */
export const FollowBack = ({notice}) => {
  const {t} = useTranslation();
  const [actor] = notice.actors;
  const person = {...actor, ...useUser(actor.id).data};
  const offer = !person.following && {
    title: t('activity.followBack.title'),
    label: t('activity.followBack.label', {name: person.displayName}),
  };
  return <FollowToggle person={person} {...offer} />;
};
