import {useSession} from '../../contexts/SessionContext';
import {useUser} from '../../hooks/profile/useUser';
import {FollowToggle} from './FollowToggle';

/** Takes Button's props. It is absent for yourself, and until it is known whether you follow. */
export const FollowButton = ({userId, ...props}) => {
  const {data: person} = useUser(userId);
  const isOwn = useSession().user.id === userId;

  return isOwn || person?.following === undefined ? null : (
    <FollowToggle person={person} {...props} />
  );
};
