import ShareIcon from 'lucide-react-native/icons/share';
import {IconButton} from '../base';
import {useShare} from '../../hooks/shares/useShares';

/** An IconButton that shares `target`: a `{postId}`, `{horseId}` or `{userId}`. */
export const ShareButton = ({target, ...props}) => {
  const {start, isPending} = useShare(target);
  return (
    <IconButton
      icon={ShareIcon}
      loading={isPending}
      onPress={start}
      {...props}
    />
  );
};
