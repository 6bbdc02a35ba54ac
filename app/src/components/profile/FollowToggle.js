import {useTranslation} from 'react-i18next';
import {Button} from '../base';
import {useFollow} from '../../hooks/profile/useFollow';

/** A Button that reads Follow or Following, for the person or horse called `name`. */
export const FollowStateButton = ({
  name,
  following,
  variant = 'flat',
  ...props
}) => {
  const {t} = useTranslation();
  const state = following ? 'following' : 'follow';

  return (
    <Button
      small
      variant={following ? 'white' : variant}
      title={t(`profile.${state}.title`)}
      label={t(`profile.${state}.label`, {name})}
      {...props}
    />
  );
};

/** For a `person` whose record says whether you follow. */
export const FollowToggle = ({person, ...props}) => (
  <FollowStateButton
    name={person.displayName}
    following={person.following}
    onPress={useFollow(person)}
    {...props}
  />
);
