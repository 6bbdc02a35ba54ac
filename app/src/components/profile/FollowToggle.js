import {useTranslation} from 'react-i18next';
import {Button} from '../base';
import {useFollow} from '../../hooks/profile/useFollow';

/** Follow or Following, for a `person` whose record says which. */
export const FollowToggle = ({person, variant = 'blue', ...props}) => {
  const {t} = useTranslation();
  const toggle = useFollow(person);
  const state = person.following ? 'following' : 'follow';

  return (
    <Button
      small
      variant={person.following ? 'white' : variant}
      title={t(`profile.${state}.title`)}
      label={t(`profile.${state}.label`, {name: person.displayName})}
      onPress={toggle}
      {...props}
    />
  );
};
