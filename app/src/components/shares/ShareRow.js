import {useNavigation} from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import User from 'lucide-react-native/icons/user';
import {useTranslation} from 'react-i18next';
import {HorseIcon} from '../../assets/icons';
import {Button, Card, ListRow} from '../base';
import {useRevokeShare} from '../../hooks/shares/useShares';
import {formatDate} from '../../i18n';
import {targetField, targetScreen} from '../../logic/shares/targets';

const ICONS = {postId: Newspaper, horseId: HorseIcon, userId: User};

function reachOf({active, showsContent}) {
  if (!active) {
    return 'paused';
  }
  return showsContent ? 'web' : 'app';
}

export const ShareRow = ({share}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const revoke = useRevokeShare(share);
  const field = targetField(share);
  const title = share.title || t('shares.untitled');
  const open = () => navigation.push(...targetScreen(share));

  return (
    <Card flush>
      <ListRow
        icon={ICONS[field]}
        title={title}
        titleLines={2}
        subtitle={t(`shares.reach.${reachOf(share)}`, {
          date: formatDate(share.createdAt),
        })}
        onPress={open}
        action={
          <Button
            small
            variant="quiet"
            title={t('shares.revoke.title')}
            label={t('shares.revoke.label', {title})}
            loading={revoke.isPending}
            onPress={revoke.start}
          />
        }
      />
    </Card>
  );
};
